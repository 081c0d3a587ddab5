import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton, CaptionText, LcdInput} from 'components';
import type {OutputPayloads} from 'domain/outputs';
import {strings} from 'strings';
import {useOutputControl} from './useOutputControl';

type LcdText = OutputPayloads['lcd'];

const BLANK_TEXT: LcdText = {line1: '', line2: ''};

export function LcdControl() {
  const {value, disabled, onChange: sendText} = useOutputControl('lcd');
  // Without a draft, the fields follow the kit. A draft survives a failed send.
  const [draft, setDraft] = useState<LcdText | null>(null);
  const text = draft ?? value ?? BLANK_TEXT;
  const kitStatus = value ? strings.controls.lcdShown : strings.controls.notSet;

  async function submitText(newText: LcdText) {
    if (!disabled && (await sendText(newText))) {
      // Text that was typed while the command was in flight stays.
      setDraft(latestDraft => (latestDraft === draft ? null : latestDraft));
    }
  }

  return (
    <View style={styles.container}>
      <LcdInput
        testIDPrefix="lcd"
        value={text}
        disabled={disabled}
        onChange={setDraft}
        onSubmit={() => submitText(text)}
      />
      <View style={styles.footer}>
        <CaptionText testID="lcd-status" style={styles.status}>
          {draft ? strings.controls.lcdUnsent : kitStatus}
        </CaptionText>
        <AppButton
          testID="lcd-clear-button"
          variant="secondary"
          title={strings.controls.clear}
          disabled={disabled}
          onPress={() => submitText(BLANK_TEXT)}
        />
        <AppButton
          testID="lcd-send-button"
          title={strings.controls.send}
          disabled={disabled}
          onPress={() => submitText(text)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  status: {flexGrow: 1},
});
