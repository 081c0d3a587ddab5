import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppButton,
  Banner,
  CaptionText,
  Card,
  ChoiceChips,
  SectionLabel,
} from 'components';
import {findContradiction} from 'domain/ruleAnalysis';
import {buildRuleLogic} from 'domain/ruleDraft';
import {MAX_CONDITION_COUNT} from 'domain/rules';
import {createDefaultCondition} from 'domain/ruleSource';
import {useAppSelector} from 'hooks';
import {selectDevice} from 'store/connectionSlice';
import {strings} from 'strings';
import {Note} from '../note';
import {ConditionCard} from './conditionCard';
import {conditionAdded, draftChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {useFieldError, useFieldRef} from './fieldErrors';
import {SensorSheet} from './partSheets';
import {TimerCard} from './timerCard';

const JOIN_CHOICES = (['all', 'any'] as const).map(join => ({
  value: join,
  title: strings.ruleEditor.joins[join],
  testID: `join-${join}-option`,
}));

function ContradictionWarning() {
  const sensor = useEditorSelector(({draft}) =>
    findContradiction(buildRuleLogic(draft)),
  );
  return (
    sensor && (
      <Banner tone="warning" icon="alert-outline">
        {strings.ruleEditor.describeContradiction(
          strings.ruleSentence.sensorNouns[sensor],
        )}
      </Banner>
    )
  );
}

function MissingTriggerNote() {
  const isError = useFieldError('trigger', () => true) !== undefined;
  return (
    <View ref={useFieldRef('trigger')}>
      <Card>
        <Note tone={isError ? 'danger' : 'mutedText'}>
          {strings.ruleEditor.errors.noTrigger}
        </Note>
      </Card>
    </View>
  );
}

export function TriggerSection() {
  const dispatch = useEditorDispatch();
  const keys = useEditorSelector(state => state.keys.conditions);
  const join = useEditorSelector(state => state.draft.join);
  const timerType = useEditorSelector(state => state.draft.timerType);
  const hasSensors = useAppSelector(state =>
    Boolean(selectDevice(state)?.sensors.length),
  );
  const [isAdding, setIsAdding] = useState(false);
  const canAddCondition = hasSensors && keys.length < MAX_CONDITION_COUNT;
  return (
    <>
      <SectionLabel>{strings.ruleEditor.when}</SectionLabel>
      {keys.length === 0 && !timerType && <MissingTriggerNote />}
      {keys.length > 1 && (
        <Card>
          <ChoiceChips
            label={strings.ruleEditor.join}
            choices={JOIN_CHOICES}
            value={join}
            onChange={newJoin => dispatch(draftChanged({join: newJoin}))}
          />
        </Card>
      )}
      {keys.map((key, index) => (
        <Fragment key={key}>
          {index > 0 && (
            <CaptionText style={styles.joinWord}>
              {strings.ruleEditor.joinWords[join]}
            </CaptionText>
          )}
          <ConditionCard index={index} />
        </Fragment>
      ))}
      <ContradictionWarning />
      {timerType && <TimerCard type={timerType} />}
      <View style={editorStyles.addButtons}>
        {canAddCondition && (
          <AppButton
            testID="condition-add-button"
            variant="plain"
            icon="plus"
            title={strings.ruleEditor.addCondition}
            onPress={() => setIsAdding(true)}
          />
        )}
        {!timerType && (
          <AppButton
            testID="timer-add-button"
            variant="plain"
            icon="plus"
            title={strings.ruleEditor.addTimer}
            onPress={() => dispatch(draftChanged({timerType: 'delay'}))}
          />
        )}
      </View>
      {isAdding && (
        <SensorSheet
          onSelect={key =>
            dispatch(conditionAdded(createDefaultCondition(key)))
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  joinWord: {marginVertical: -4, fontWeight: '700', textAlign: 'center'},
});
