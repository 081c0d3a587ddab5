import {View} from 'react-native';
import {BodyText, CaptionText, Sheet} from 'components';
import {createThemedStyles} from 'contexts';
import type {Guide} from 'guides/guide';
import {strings} from 'strings';

type Props = {mistakes: Guide['commonMistakes']; onClose(): void};

export function MistakesSheet({mistakes, onClose}: Props) {
  const styles = useStyles();
  return (
    <Sheet title={strings.guide.notWorking} onClose={onClose}>
      <View style={styles.list}>
        <BodyText tone="mutedText" style={styles.text}>
          {strings.guide.firstCheck}
        </BodyText>
        {mistakes.map(({title, fix}, index) => (
          <View key={title} accessible style={styles.row}>
            <View style={styles.badge}>
              <CaptionText tone="onTint" style={styles.bold}>
                {index + 1}
              </CaptionText>
            </View>
            <View style={styles.texts}>
              <BodyText style={styles.bold}>{title}</BodyText>
              <BodyText tone="mutedText" style={styles.text}>
                {fix}
              </BodyText>
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: 16, paddingHorizontal: 16, paddingBottom: 8},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  badge: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  texts: {flex: 1, gap: 2},
  bold: {fontWeight: '600'},
  text: {fontSize: 15, lineHeight: 21},
}));
