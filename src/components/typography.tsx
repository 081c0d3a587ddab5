import {StyleSheet, Text, type TextProps} from 'react-native';
import {useAppTheme} from 'contexts';
import type {ThemeColors} from 'theme';

export type TextTone = keyof ThemeColors;
type Props = TextProps & {tone?: TextTone};

function useTextColor(tone: TextTone) {
  return {color: useAppTheme().colors[tone]};
}

/** The title of a screen, a dialog or an empty state. */
export function TitleText({tone = 'text', style, ...props}: Props) {
  const color = useTextColor(tone);
  return (
    <Text role="heading" {...props} style={[styles.title, color, style]} />
  );
}

export function CardTitle({tone = 'text', style, ...props}: Props) {
  const color = useTextColor(tone);
  return <Text {...props} style={[styles.cardTitle, color, style]} />;
}

/** The heading above a group of cards or rows. */
export function SectionLabel({tone = 'mutedText', style, ...props}: Props) {
  const color = useTextColor(tone);
  return (
    <Text role="heading" {...props} style={[styles.section, color, style]} />
  );
}

export function BodyText({tone = 'text', style, ...props}: Props) {
  const color = useTextColor(tone);
  return <Text {...props} style={[styles.body, color, style]} />;
}

export function CaptionText({tone = 'mutedText', style, ...props}: Props) {
  const color = useTextColor(tone);
  return <Text {...props} style={[styles.caption, color, style]} />;
}

/** A prominent value, in digits of equal width. */
export function FigureText({tone = 'text', style, ...props}: Props) {
  const color = useTextColor(tone);
  return <Text {...props} style={[styles.figure, color, style]} />;
}

const styles = StyleSheet.create({
  title: {fontSize: 18, fontWeight: '700'},
  cardTitle: {fontSize: 14, fontWeight: '700', letterSpacing: 0.3},
  section: {fontSize: 14, fontWeight: '700', marginTop: 8, marginHorizontal: 6},
  body: {fontSize: 16, lineHeight: 22},
  caption: {fontSize: 13, lineHeight: 18},
  figure: {fontSize: 26, fontWeight: '700', fontVariant: ['tabular-nums']},
});
