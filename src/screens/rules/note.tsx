import {StyleSheet, View} from 'react-native';
import {CaptionText, Icon} from 'components';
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
  return (
    <View style={styles.row}>
      <Icon name={TONE_ICONS[tone]} size={17} color={colors[tone]} />
      <CaptionText
        role={tone === 'danger' ? 'alert' : undefined}
        tone={tone}
        style={styles.text}>
        {children}
      </CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
