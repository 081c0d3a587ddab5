import {Button} from '@rneui/themed';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {layout} from 'theme';
import {Icon} from './icon';
import {BodyText} from './typography';

const VARIANT_COLORS = {
  primary: {background: 'primary', text: 'onPrimary'},
  secondary: {background: 'fill', text: 'text'},
  plain: {background: null, text: 'primary'},
  danger: {background: 'dangerTint', text: 'danger'},
} as const;

type AppButtonProps = {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `title` for screen readers. */
  label?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function AppButton({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  label,
  hint,
  style,
  testID,
}: AppButtonProps) {
  const {colors} = useAppTheme();
  const {background, text} = VARIANT_COLORS[variant];
  const tone = disabled ? 'mutedText' : text;
  const backgroundColor = background
    ? colors[disabled ? 'fill' : background]
    : 'transparent';
  return (
    <Button
      testID={testID}
      aria-label={label ?? title}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      containerStyle={style}
      buttonStyle={[
        background ? styles.filled : styles.plain,
        {backgroundColor},
      ]}
      disabledStyle={[{backgroundColor}, disabled && styles.disabled]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={colors[tone]} />}
      <BodyText tone={tone} style={styles.title}>
        {title}
      </BodyText>
    </Button>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled = false,
  testID,
}: IconButtonProps) {
  const {colors} = useAppTheme();
  const iconStyles = useIconButtonStyles();
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        iconStyles.button,
        pressed && iconStyles.pressed,
        disabled && iconStyles.disabled,
      ]}>
      <Icon name={icon} size={24} color={color ?? colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  filled: {paddingHorizontal: 16},
  plain: {paddingHorizontal: 10, minWidth: layout.minTouchSize},
  disabled: {opacity: 0.6},
  title: {flexShrink: 1, fontWeight: '600', textAlign: 'center'},
});

const useIconButtonStyles = createThemedStyles(({colors}) => ({
  button: {
    width: layout.minTouchSize,
    height: layout.minTouchSize,
    borderRadius: layout.minTouchSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {backgroundColor: colors.fill},
  disabled: {opacity: 0.3},
}));
