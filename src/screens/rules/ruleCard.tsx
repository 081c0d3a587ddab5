import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  AccentBar,
  AppButton,
  CaptionText,
  Card,
  Icon,
  IconButton,
  PartIcon,
  TitleText,
  Toggle,
} from 'components';
import {useAppTheme} from 'contexts';
import type {CardId} from 'domain/cardPrefs';
import {getRuleAccent, listRuleParts} from 'domain/ruleAnalysis';
import type {Rule, RuleEntry} from 'domain/rules';
import {describeRule} from 'domain/ruleSentence';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {
  selectLastSavedId,
  selectPendingOperation,
  type RuleOperation,
} from 'store/rulesSlice';
import {runRuleOperation} from 'store/ruleThunks';
import {strings} from 'strings';
import {OppositeOffer} from './oppositeOffer';
import {RuleMenu} from './ruleMenu';
import {RuleStatus} from './ruleStatus';
import {SentenceText} from './sentenceText';
import {SharedOutputNote} from './sharedOutputNote';
import {WiringLinks} from './wiringLinks';

/** The icon of the first part, and the number of further parts. */
function PartSummary({ids, isMuted}: {ids: CardId[]; isMuted: boolean}) {
  const [firstId, ...otherIds] = ids;
  return (
    <>
      {firstId && <PartIcon id={firstId} size={16} isMuted={isMuted} />}
      {otherIds.length > 0 && (
        <CaptionText>{`+${otherIds.length}`}</CaptionText>
      )}
    </>
  );
}

/** The accent bar, and the rule in icons: its timer and sensors, an arrow, its outputs. */
function RuleFlow({rule, isMuted}: {rule: Rule; isMuted: boolean}) {
  const {accents, colors} = useAppTheme();
  const {sensors, outputs} = listRuleParts(rule);
  return (
    <View aria-hidden style={styles.flow}>
      <AccentBar
        color={isMuted ? colors.outline : accents[getRuleAccent(rule)]}
      />
      <View style={styles.icons}>
        {rule.timer && <Icon name="clock-outline" size={16} />}
        <PartSummary ids={sensors} isMuted={isMuted} />
        <Icon name="arrow-right-thin" size={16} />
        <PartSummary ids={outputs} isMuted={isMuted} />
      </View>
    </View>
  );
}

/** The list recycles cards, so each child that has state is keyed by the rule's id. */
export function RuleCard({entry, rule}: {entry: RuleEntry; rule: Rule}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const {id, name} = rule;
  const isReadOnly = !useAppSelector(selectIsKitReachable);
  const pending = useAppSelector(state => selectPendingOperation(state, id));
  const isLastSaved = useAppSelector(state => selectLastSavedId(state) === id);
  const isEnabled =
    pending === 'enable' || (rule.enabled && pending !== 'disable');
  const nextOperation = rule.state === 'running' ? 'stop' : 'start';
  const needsEnabling = nextOperation === 'start' && !rule.enabled;
  const runOperation = (operation: RuleOperation) =>
    dispatch(runRuleOperation(entry, operation));

  return (
    <Card
      testID={`rule-${id}`}
      style={[styles.card, pending === 'delete' && styles.deleting]}>
      <View>
        <View style={styles.titleRow}>
          <View style={styles.heading}>
            <RuleFlow rule={rule} isMuted={!isEnabled || isReadOnly} />
            <TitleText style={styles.title}>{name}</TitleText>
          </View>
          <Toggle
            key={id}
            testID={`rule-${id}-enabled-switch`}
            label={strings.rules.formatSwitchLabel(name)}
            value={isEnabled}
            disabled={isReadOnly}
            onChange={value => runOperation(value ? 'enable' : 'disable')}
          />
        </View>
        <SentenceText sentence={describeRule(rule)} style={styles.sentence} />
      </View>
      {rule.enabled && (
        <SharedOutputNote
          outputs={listRuleParts(rule).outputs}
          kitRuleId={id}
        />
      )}
      <View style={styles.footer}>
        <RuleStatus rule={rule} />
        <View style={styles.buttons}>
          <AppButton
            testID={`rule-${id}-${nextOperation}-button`}
            variant={nextOperation === 'start' ? 'primary' : 'secondary'}
            title={strings.rules[nextOperation]}
            label={strings.rules.formatButtonLabel(
              strings.rules[nextOperation],
              name,
            )}
            hint={needsEnabling ? strings.rules.enableFirst : undefined}
            disabled={isReadOnly || needsEnabling}
            isBusy={pending === nextOperation}
            style={styles.mainButton}
            onPress={() => runOperation(nextOperation)}
          />
          <IconButton
            testID={`rule-${id}-edit-button`}
            icon="pencil-outline"
            color={colors.mutedText}
            label={strings.rules.formatButtonLabel(strings.rules.edit, name)}
            disabled={isReadOnly}
            onPress={() => navigation.navigate('RuleEditor', {ruleId: id})}
          />
          <RuleMenu key={id} entry={entry} />
        </View>
      </View>
      {isLastSaved && <OppositeOffer rule={rule} />}
      {isLastSaved && rule.lastFiredAt === null && <WiringLinks rule={rule} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8, paddingTop: 10, paddingBottom: 10},
  deleting: {opacity: 0.5},
  flow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  icons: {flexDirection: 'row', alignItems: 'center', gap: 2},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 6,
  },
  heading: {flex: 1, gap: 4},
  title: {fontSize: 17},
  sentence: {fontSize: 15, lineHeight: 21},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    marginTop: 'auto',
  },
  buttons: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  mainButton: {marginRight: 4},
});
