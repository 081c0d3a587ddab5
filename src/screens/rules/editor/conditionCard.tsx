import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, ChoiceChips, type Choice} from 'components';
import {formatReading, getSensorUnit} from 'domain/readings';
import {joinPhrase} from 'domain/rulePhrase';
import {OPERATORS, type Operator} from 'domain/rules';
import {createDefaultCondition} from 'domain/ruleSource';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {strings} from 'strings';
import {Note} from '../note';
import {ConditionStatus, RangeWarning} from './conditionStatus';
import {conditionChanged, itemRemoved} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {useFieldError, useFieldRef} from './fieldErrors';
import {NumberField} from './numberField';
import {PartButton, RemoveButton} from './partButtons';
import {SensorSheet} from './partSheets';

/** In a narrower window, six 44 pt chips would wrap as five and one. */
const MIN_WIDTH_FOR_SIX_CHIPS = 344;

type Props = {index: number; sensor: SensorKey};

const NUMBER_OPERATOR_CHOICES = OPERATORS.map(op => ({
  value: op,
  title: strings.ruleEditor.operatorSymbols[op],
  label: joinPhrase(strings.ruleSentence.comparisons[op].state),
}));

const BOOLEAN_OPERATOR_CHOICES = (['==', '!='] as const).map(op => {
  const {operatorSymbols, booleanOperators} = strings.ruleEditor;
  const label = booleanOperators[op];
  return {value: op, title: `${operatorSymbols[op]} ${label}`, label};
});

function OperatorChips({
  index,
  choices,
}: {
  index: number;
  choices: Choice<Operator>[];
}) {
  const dispatch = useEditorDispatch();
  const selected = useEditorSelector(({draft}) => draft.conditions[index]?.op);
  return (
    <ChoiceChips
      label={strings.ruleEditor.comparison}
      choices={choices.map(choice => ({
        ...choice,
        testID: `condition-${index}-op-${choice.value}`,
      }))}
      value={selected}
      onChange={op => dispatch(conditionChanged({index, changes: {op}}))}
    />
  );
}

function ValueInput({index, sensor}: Props) {
  const dispatch = useEditorDispatch();
  const value = useEditorSelector(({draft}) => draft.conditions[index]?.value);
  const label = strings.ruleEditor.threshold(strings.cardNames[sensor]);
  const changeValue = (newValue: string | boolean) =>
    dispatch(conditionChanged({index, changes: {value: newValue}}));
  return typeof value === 'boolean' ? (
    <ChoiceChips
      label={label}
      choices={[true, false].map(choice => ({
        value: choice,
        title: strings.ruleEditor.booleanChoice(
          formatReading(sensor, choice),
          choice,
        ),
        testID: `condition-${index}-${choice}-option`,
      }))}
      value={value}
      onChange={changeValue}
    />
  ) : (
    <NumberField
      testID={`condition-${index}-value-input`}
      field={`threshold-${index}`}
      label={label}
      value={value ?? ''}
      unit={getSensorUnit(sensor)}
      onChange={changeValue}
    />
  );
}

function NumberComparison(props: Props) {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_SIX_CHIPS;
  const choices = NUMBER_OPERATOR_CHOICES;
  const rows = isNarrow ? [choices.slice(0, 3), choices.slice(3)] : [choices];
  return (
    <>
      <View style={styles.operatorRows}>
        {rows.map((row, rowIndex) => (
          <OperatorChips key={rowIndex} index={props.index} choices={row} />
        ))}
      </View>
      <View style={editorStyles.wrappingRow}>
        <ValueInput {...props} />
        <ConditionStatus {...props} />
      </View>
      <RangeWarning {...props} />
    </>
  );
}

function BooleanComparison(props: Props) {
  return (
    <>
      <OperatorChips index={props.index} choices={BOOLEAN_OPERATOR_CHOICES} />
      <ValueInput {...props} />
      <View style={editorStyles.wrappingRow}>
        <ConditionStatus {...props} />
      </View>
    </>
  );
}

export function ConditionCard({index}: {index: number}) {
  const dispatch = useEditorDispatch();
  const sensor = useEditorSelector(
    ({draft}) => draft.conditions[index]?.sensor,
  );
  const sensorError = useFieldError(`sensor-${index}`);
  const sensorRef = useFieldRef(`sensor-${index}`);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!sensor) {
    return null;
  }
  const Comparison =
    SENSORS[sensor].kind === 'boolean' ? BooleanComparison : NumberComparison;
  return (
    <Card>
      <View ref={sensorRef} style={editorStyles.cardHeader}>
        <PartButton
          testID={`condition-${index}-sensor-button`}
          id={sensor}
          onPress={() => setIsChoosing(true)}
        />
        <RemoveButton
          testID={`condition-${index}-remove-button`}
          label={strings.ruleEditor.removeCondition(strings.cardNames[sensor])}
          onPress={() => dispatch(itemRemoved({list: 'conditions', index}))}
        />
      </View>
      {sensorError && <Note tone="danger">{sensorError}</Note>}
      <Comparison index={index} sensor={sensor} />
      {isChoosing && (
        <SensorSheet
          selectedId={sensor}
          onSelect={key =>
            dispatch(
              conditionChanged({index, changes: createDefaultCondition(key)}),
            )
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({operatorRows: {gap: 6}});
