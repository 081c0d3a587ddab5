import {StyleSheet, Text, type TextProps} from 'react-native';
import {BodyText} from 'components';
import type {Phrase} from 'domain/rulePhrase';

/** A no-break space keeps a number on the same line as its unit. */
function attachUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

export function SentenceText({
  sentence,
  ...props
}: TextProps & {sentence: Phrase}) {
  return (
    <BodyText {...props}>
      {sentence.map(({text, isEmphasized}, index) =>
        isEmphasized ? (
          <Text key={index} style={styles.emphasis}>
            {attachUnits(text)}
          </Text>
        ) : (
          text
        ),
      )}
    </BodyText>
  );
}

const styles = StyleSheet.create({emphasis: {fontWeight: '700'}});
