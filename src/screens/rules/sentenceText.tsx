import {StyleSheet, Text, type TextProps} from 'react-native';
import {BodyText} from 'components';
import type {Phrase} from 'domain/rulePhrase';

export function SentenceText({
  sentence,
  ...props
}: TextProps & {sentence: Phrase}) {
  return (
    <BodyText {...props}>
      {sentence.map(({text, isEmphasized}, index) =>
        isEmphasized ? (
          <Text key={index} style={styles.emphasis}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </BodyText>
  );
}

const styles = StyleSheet.create({emphasis: {fontWeight: '700'}});
