import {useRef, useState} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import {LCD_COLUMN_COUNT, sanitizeLcdEdit} from 'domain/lcd';
import type {OutputPayloads} from 'domain/outputs';
import {strings} from 'strings';
import {AnnouncedCaption} from '../announcedCaption';
import {TextField} from '../textField';
import type {OutputInputProps} from './inputProps';
import {LcdPreview} from './lcdPreview';

type LcdText = OutputPayloads['lcd'];

/** These keyboards type a straight apostrophe and do not compose words. `maxLength` is omitted because it counts UTF-16 units. */
function getAsciiKeyboardProps() {
  return {
    keyboardType:
      Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
    autoCorrect: false,
    autoComplete: 'off',
    spellCheck: false,
    smartInsertDelete: false,
  } satisfies TextInputProps;
}

type Props = OutputInputProps<LcdText> & {
  value: LcdText;
  /** Makes the return key of the second line a Send key. */
  onSubmit?(): void;
};

export function LcdInput({
  value,
  onChange,
  onSubmit,
  disabled = false,
  testIDPrefix,
}: Props) {
  const secondLineRef = useRef<TextInput>(null);
  const [replacedCharacters, setReplacedCharacters] = useState<string[]>([]);
  const hasPlaceholder = `${value.line1}${value.line2}`.includes('?');

  function handleLineChange(line: keyof LcdText, input: string) {
    const sanitized = sanitizeLcdEdit(value[line], input);
    if (sanitized.replacedCharacters.length > 0 || !hasPlaceholder) {
      setReplacedCharacters(sanitized.replacedCharacters);
    }
    onChange({...value, [line]: sanitized.text});
  }

  function getLineProps(line: keyof LcdText) {
    return {
      ...getAsciiKeyboardProps(),
      testID: `${testIDPrefix}-${line}-input`,
      label: strings.controls.lcdLines[line],
      placeholder: strings.controls.lcdLines[line],
      isLabelHidden: true,
      value: value[line],
      suffix: strings.common.formatCounter(
        value[line].length,
        LCD_COLUMN_COUNT,
      ),
      onChangeText: (input: string) => handleLineChange(line, input),
    };
  }

  return (
    <View style={styles.container}>
      <LcdPreview {...value} isDimmed={disabled} />
      <TextField
        {...getLineProps('line1')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => secondLineRef.current?.focus()}
      />
      <TextField
        {...getLineProps('line2')}
        ref={secondLineRef}
        returnKeyType={onSubmit ? 'send' : 'done'}
        onSubmitEditing={onSubmit}
      />
      {hasPlaceholder && replacedCharacters.length > 0 && (
        <AnnouncedCaption tone="warning">
          {strings.controls.describeLcdReplacements(replacedCharacters)}
        </AnnouncedCaption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: 8}});
