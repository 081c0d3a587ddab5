import {Platform, StyleSheet, Text, View} from 'react-native';
import {LCD_COLUMN_COUNT} from 'domain/lcd';
import type {OutputPayloads} from 'domain/outputs';
import {strings} from 'strings';
import {partColors} from 'theme';

function LcdCell({character}: {character: string}) {
  return (
    <View style={styles.cell}>
      <Text allowFontScaling={false} style={styles.character}>
        {character}
      </Text>
    </View>
  );
}

function LcdRow({text}: {text: string}) {
  return (
    <View aria-hidden style={styles.row}>
      {[...text.padEnd(LCD_COLUMN_COUNT)].map((character, index) => (
        <LcdCell key={index} character={character} />
      ))}
    </View>
  );
}

type Props = OutputPayloads['lcd'] & {isDimmed?: boolean};

export function LcdPreview({line1, line2, isDimmed = false}: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={strings.controls.describeLcd(line1, line2)}
      style={[styles.frame, isDimmed && styles.dimmed]}>
      <LcdRow text={line1} />
      <LcdRow text={line2} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 3,
    padding: 8,
    borderRadius: 10,
    backgroundColor: partColors.lcdFrame,
  },
  dimmed: {opacity: 0.4},
  row: {flexDirection: 'row', gap: 2},
  cell: {
    flex: 1,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: partColors.lcdCell,
  },
  character: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    fontSize: 18,
    fontWeight: '700',
    color: partColors.lcdText,
  },
});
