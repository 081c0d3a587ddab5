import {View} from 'react-native';
import {ChoiceChips} from 'components';
import {DURATION_UNITS} from 'domain/ruleDraft';
import {strings} from 'strings';
import {durationChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';
import {editorStyles} from './editorStyles';
import {NumberField} from './numberField';

type Props = {field: 'delay' | 'interval'};

function AmountField({field}: Props) {
  const dispatch = useEditorDispatch();
  const amount = useEditorSelector(state => state.draft[field].amount);
  return (
    <NumberField
      testID={`${field}-input`}
      field={field}
      label={strings.ruleEditor[field]}
      value={amount}
      onChange={text =>
        dispatch(durationChanged({field, changes: {amount: text}}))
      }
    />
  );
}

export function DurationField({field}: Props) {
  const dispatch = useEditorDispatch();
  const selectedUnit = useEditorSelector(state => state.draft[field].unit);
  return (
    <View style={editorStyles.wrappingRow}>
      <AmountField field={field} />
      <View style={editorStyles.fill}>
        <ChoiceChips
          label={strings.ruleEditor.unit(strings.ruleEditor[field])}
          choices={DURATION_UNITS[field].map(unit => ({
            value: unit,
            title: strings.ruleSentence.durationUnits[unit],
            label: strings.ruleEditor.unitNames[unit],
            testID: `${field}-unit-${unit}`,
          }))}
          value={selectedUnit}
          onChange={unit => dispatch(durationChanged({field, changes: {unit}}))}
        />
      </View>
    </View>
  );
}
