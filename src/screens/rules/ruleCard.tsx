import {useNavigation} from '@react-navigation/native';
import {StyleSheet, Text, View} from 'react-native';
import {
  AccentBar,
  AppButton,
  CaptionText,
  Card,
  Icon,
  IconButton,
  StatusLabel,
  TitleText,
  Toggle,
} from 'components';
import {useAppTheme} from 'contexts';
import {CARDS} from 'domain/cardPrefs';
import {listRuleParts} from 'domain/ruleAnalysis';
import {describeLastRun} from 'domain/ruleClock';
import type {Rule, RuleEntry} from 'domain/rules';
import {describeRule} from 'domain/ruleSentence';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectAreReadingsFresh, selectKitTimestamp} from 'store/readingsSlice';
import {selectPendingOperation, type RuleOperation} from 'store/rulesSlice';
import {runRuleOperation} from 'store/ruleThunks';
import {strings} from 'strings';
import {OppositeOffer} from './oppositeOffer';
import {PartIcon} from './partIcon';
import {RuleMenu} from './ruleMenu';
import {SentenceText} from './sentenceText';
import {SharedOutputNote} from './sharedOutputNote';

function RuleStatus({rule}: {rule: Rule}) {
  const {accents, colors} = useAppTheme();
  const lastRunText = useAppSelector(state =>
    describeLastRun(
      rule.lastFiredAt,
      selectAreReadingsFresh(state) ? selectKitTimestamp(state) : null,
    ),
  );
  const isRunning = rule.state === 'running';
  const dotColors = {
    running: accents.green,
    idle: rule.enabled ? accents.blue : colors.outline,
    stopped: colors.outline,
  };
  return (
    <View testID={`rule-${rule.id}-status`} accessible style={styles.status}>
      <StatusLabel dotColor={dotColors[rule.state]}>
        <Text
          style={[
            styles.state,
            {color: isRunning ? colors.success : colors.text},
          ]}>
          {strings.rules.states[rule.state]}
        </Text>
      </StatusLabel>
      <CaptionText>
        {rule.enabled || isRunning ? lastRunText : strings.rules.enableFirst}
      </CaptionText>
    </View>
  );
}

/** The accent bar, and the rule in icons: its timer and sensors, an arrow, its outputs. */
function RuleFlow({rule, isMuted}: {rule: Rule; isMuted: boolean}) {
  const {accents, colors} = useAppTheme();
  const {sensors, outputs} = listRuleParts(rule);
  const [mainPart = 'led'] = [...sensors, ...outputs];
  const renderIcon = (id: typeof mainPart) => (
    <PartIcon key={id} id={id} size={16} isMuted={isMuted} />
  );
  return (
    <View style={styles.flow}>
      <AccentBar
        color={isMuted ? colors.outline : accents[CARDS[mainPart].accent]}
      />
      <View style={styles.icons}>
        {rule.timer && <Icon name="clock-outline" size={16} />}
        {sensors.map(renderIcon)}
        <Icon name="arrow-right-thin" size={16} />
        {outputs.map(renderIcon)}
      </View>
    </View>
  );
}

export function RuleCard({entry, rule}: {entry: RuleEntry; rule: Rule}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const {id, name} = rule;
  const isReadOnly = !useAppSelector(selectIsKitReachable);
  const pending = useAppSelector(state => selectPendingOperation(state, id));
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
            testID={`rule-${id}-enabled-switch`}
            label={strings.rules.enabled(name)}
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
            label={strings.rules.buttonLabel(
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
            label={strings.rules.buttonLabel(strings.rules.edit, name)}
            disabled={isReadOnly}
            onPress={() => navigation.navigate('RuleEditor', {ruleId: id})}
          />
          <RuleMenu entry={entry} />
        </View>
      </View>
      <OppositeOffer rule={rule} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8, paddingTop: 10, paddingBottom: 10},
  deleting: {opacity: 0.5},
  flow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  icons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
  },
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
  status: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
  },
  state: {fontWeight: '700'},
  buttons: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  mainButton: {marginRight: 4},
});
