import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TextField} from 'components';
import type {DraftError, DraftField} from 'domain/ruleDraft';
import type {EditorState} from './editorSlice';
import {useEditorSelector} from './editorStore';
import {useFieldError, useFieldRef} from './fieldErrors';

const FIELD_WIDTH = 88;
const UNIT_WIDTH = 28;

// The numeric keypads of iOS have no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Whether the next keystroke could fix the error: "-" precedes "-5", and "1" precedes "15". */
function isUnfinished(error: DraftError, text: string): boolean {
  const isRangeError = error === 'delayRange' || error === 'intervalRange';
  return isRangeError || /^\W*$/.test(text);
}

type Props = {
  field: DraftField;
  label: string;
  unit?: string;
  /** The field subscribes to its own text, so a keystroke does not render its parent. */
  selectText(state: EditorState): string;
  onChange(text: string): void;
  testID: string;
};

/** A short field for a wrapping row. It takes the whole row while it has an error to show. */
export function NumberField({
  field,
  label,
  unit,
  selectText,
  onChange,
  testID,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const width = (FIELD_WIDTH + (unit ? UNIT_WIDTH : 0)) * fontScale;
  const text = useEditorSelector(selectText);
  const error = useFieldError(field, code => isUnfinished(code, text));
  return (
    <View ref={useFieldRef(field)} style={error ? styles.invalid : {width}}>
      <TextField
        testID={testID}
        label={label}
        isLabelHidden
        value={text}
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
