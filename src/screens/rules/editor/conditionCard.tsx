import {useState} from 'react';
import {View} from 'react-native';
import {Card, ChoiceChips} from 'components';
import {formatReading, getSensorUnit} from 'domain/readings';
import {BOOLEAN_OPERATORS, OPERATORS} from 'domain/rules';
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
import {OperatorPicker} from './operatorPicker';
import {PartButton, RemoveButton} from './partButtons';
import {SensorSheet} from './partSheets';

type Props = {index: number; sensor: SensorKey};

function NumberComparison({index, sensor}: Props) {
  const dispatch = useEditorDispatch();
  return (
    <>
      <OperatorPicker index={index} operators={OPERATORS} />
      <View style={editorStyles.wrappingRow}>
        <NumberField
          testID={`condition-${index}-value-input`}
          field={`threshold-${index}`}
          label={strings.ruleEditor.formatValueLabel(strings.cardNames[sensor])}
          unit={getSensorUnit(sensor)}
          selectText={({draft}) => String(draft.conditions[index]?.value ?? '')}
          onChange={value =>
            dispatch(conditionChanged({index, changes: {value}}))
          }
        />
        <ConditionStatus index={index} sensor={sensor} />
      </View>
      <RangeWarning index={index} sensor={sensor} />
    </>
  );
}

function BooleanComparison({index, sensor}: Props) {
  const dispatch = useEditorDispatch();
  const selectedValue = useEditorSelector(
    ({draft}) => draft.conditions[index]?.value,
  );
  return (
    <>
      <OperatorPicker index={index} operators={BOOLEAN_OPERATORS} />
      <ChoiceChips
        label={strings.ruleEditor.formatValueLabel(strings.cardNames[sensor])}
        choices={[true, false].map(value => ({
          value,
          title: strings.ruleEditor.formatBooleanChoice(
            formatReading(sensor, value),
            value,
          ),
          testID: `condition-${index}-${value}-option`,
        }))}
        value={selectedValue}
        onChange={value =>
          dispatch(conditionChanged({index, changes: {value}}))
        }
      />
      <View style={editorStyles.wrappingRow}>
        <ConditionStatus index={index} sensor={sensor} />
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
          label={strings.ruleEditor.formatRemoveConditionLabel(
            strings.cardNames[sensor],
          )}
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
