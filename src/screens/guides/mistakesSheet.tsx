import {StyleSheet, View} from 'react-native';
import {BodyText, Sheet} from 'components';
import type {Guide} from 'guides/guide';
import {strings} from 'strings';
import {NumberedItem, ProseText} from './prose';

type Props = {mistakes: Guide['commonMistakes']; onClose(): void};

export function MistakesSheet({mistakes, onClose}: Props) {
  return (
    <Sheet title={strings.guide.notWorking} onClose={onClose}>
      <View style={styles.list}>
        <ProseText tone="mutedText">{strings.guide.firstCheck}</ProseText>
        {mistakes.map(({title, fix}, index) => (
          <NumberedItem key={title} number={index + 1}>
            <BodyText style={styles.title}>{title}</BodyText>
            <ProseText tone="mutedText">{fix}</ProseText>
          </NumberedItem>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {gap: 16, paddingHorizontal: 16, paddingBottom: 8},
  title: {fontWeight: '600'},
});
