import {View} from 'react-native';
import {ChoiceChips} from 'components';
import {DURATION_UNITS} from 'domain/ruleDraft';
import {strings} from 'strings';
import {durationChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {NumberField} from './numberField';

export function DurationField({field}: {field: 'delay' | 'interval'}) {
  const dispatch = useEditorDispatch();
  const selectedUnit = useEditorSelector(state => state.draft[field].unit);
  return (
    <View style={editorStyles.wrappingRow}>
      <NumberField
        testID={`${field}-input`}
        field={field}
        label={strings.ruleEditor[field]}
        selectText={state => String(state.draft[field].amount)}
        onChange={amount =>
          dispatch(durationChanged({field, changes: {amount}}))
        }
      />
      <View style={editorStyles.fill}>
        <ChoiceChips
          label={strings.ruleEditor.formatUnitLabel(strings.ruleEditor[field])}
          choices={DURATION_UNITS[field].map(unit => ({
            value: unit,
            title: strings.ruleEditor.unitNames[unit],
            testID: `${field}-unit-${unit}`,
          }))}
          value={selectedUnit}
          onChange={unit => dispatch(durationChanged({field, changes: {unit}}))}
        />
      </View>
    </View>
  );
}
