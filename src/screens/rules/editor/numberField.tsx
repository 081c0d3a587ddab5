import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TextField} from 'components';
import type {DraftError, DraftField, NumberDraft} from 'domain/ruleDraft';
import {useFieldError, useFieldRef} from './fieldErrors';

const FIELD_WIDTH = 116;

// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Whether the next keystroke could fix the error: "-" precedes "-5", and "1" precedes "15". */
function isUnfinished(error: DraftError, value: NumberDraft): boolean {
  const isRangeError = error === 'delayRange' || error === 'intervalRange';
  return isRangeError || /^\W*$/.test(String(value));
}

type Props = {
  field: DraftField;
  label: string;
  value: NumberDraft;
  unit?: string;
  onChange(text: string): void;
  testID: string;
};

/** A short field for a wrapping row. It takes the whole row while it has an error to show. */
export function NumberField({
  field,
  label,
  value,
  unit,
  onChange,
  testID,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const error = useFieldError(field, code => isUnfinished(code, value));
  return (
    <View
      ref={useFieldRef(field)}
      style={error ? styles.invalid : {width: FIELD_WIDTH * fontScale}}>
      <TextField
        testID={testID}
        label={label}
        isLabelHidden
        value={String(value)}
        suffix={unit}
        error={error}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({invalid: {width: '100%'}});
