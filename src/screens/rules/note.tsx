import {StyleSheet, View} from 'react-native';
import {AnnouncedCaption, CaptionText, Icon} from 'components';
import {useAppTheme} from 'contexts';

const TONE_ICONS = {
  mutedText: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

type Props = {tone?: keyof typeof TONE_ICONS; children: string};

/** A remark, warning or error of one or two lines. */
export function Note({tone = 'mutedText', children}: Props) {
  const {colors} = useAppTheme();
  const Caption = tone === 'danger' ? AnnouncedCaption : CaptionText;
  return (
    <View style={styles.row}>
      <Icon name={TONE_ICONS[tone]} size={17} color={colors[tone]} />
      <View style={styles.text}>
        <Caption tone={tone}>{children}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
