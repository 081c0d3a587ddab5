import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CaptionText, Card, CardHeading, FigureText} from 'components';
import {useAppTheme} from 'contexts';
import type {AccentName, IconName} from 'domain/cards';
import {strings} from 'strings';

/** A longer version, such as a prerelease, wraps in a smaller font. */
const MAX_LARGE_VERSION_LENGTH = 8;
/** Two cards share a row at the default font scale, and stack at a large one. */
const BASE_WIDTH = 140;

type Props = {
  title: string;
  icon: IconName;
  accent: AccentName;
  version: string | undefined;
  detail: string;
  testID: string;
};

export function VersionCard({
  title,
  icon,
  accent,
  version,
  detail,
  testID,
}: Props) {
  const {accents, colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const versionText = version || strings.common.noValue;
  const isLong = versionText.length > MAX_LARGE_VERSION_LENGTH;
  return (
    <Card style={[styles.card, {flexBasis: BASE_WIDTH * fontScale}]}>
      <View testID={testID} accessible style={styles.texts}>
        <CardHeading
          title={title}
          icon={icon}
          accentColor={version ? accents[accent] : colors.outline}
        />
        <FigureText
          tone={version ? 'text' : 'mutedText'}
          style={isLong && styles.longVersion}>
          {versionText}
        </FigureText>
        <CaptionText>{detail}</CaptionText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, paddingTop: 12},
  texts: {gap: 2},
  longVersion: {marginVertical: 5, fontSize: 17},
});
