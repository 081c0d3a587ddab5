import type {ReactNode} from 'react';
import {Pressable, View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles} from 'contexts';
import type {IconName} from 'domain/cards';
import {layout} from 'theme';
import {Icon} from './icon';
import {CardTitle} from './typography';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?(): void;
  /** What a screen reader says for a card that is a button. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({children, onPress, label, style, testID}: CardProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View testID={testID} style={[styles.card, style]}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.card, style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

export function AccentBar({color}: {color: string}) {
  const styles = useStyles();
  return <View style={[styles.accentBar, {backgroundColor: color}]} />;
}

type CardHeadingProps = {title: string; accentColor: string; icon?: IconName};

/** The accent bar, title and icon at the top of a card. */
export function CardHeading({title, accentColor, icon}: CardHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AccentBar color={accentColor} />
      <View style={styles.titleRow}>
        <CardTitle style={styles.title}>{title}</CardTitle>
        {icon && <Icon name={icon} size={19} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, cardShadow}) => ({
  card: {
    gap: layout.gap,
    padding: layout.cardPadding,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  pressed: {opacity: 0.7},
  heading: {gap: 6},
  accentBar: {width: 56, height: 5, borderRadius: 3},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
}));
