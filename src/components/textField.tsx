import {Input, type InputProps} from '@rneui/themed';
import {useState, type ComponentType, type Ref} from 'react';
import {
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from 'contexts';
import type {IconName} from 'domain/cards';
import {layout} from 'theme';
import {AnnouncedCaption} from './announcedCaption';
import {Icon} from './icon';
import {CaptionText, CardTitle} from './typography';

// The declared type of Input has a ref type that no ref satisfies.
const ThemedInput = Input as ComponentType<InputProps>;

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only, where the surroundings already name the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A unit or a counter inside the field. */
  suffix?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onBlur?(): void;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  suffix,
  error,
  style,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && <CardTitle aria-hidden>{label}</CardTitle>}
      <ThemedInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        renderErrorMessage={false}
        inputStyle={styles.input}
        inputContainerStyle={[
          styles.field,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        leftIcon={icon && <Icon name={icon} />}
        rightIcon={
          suffix ? (
            <CaptionText style={styles.suffix}>{suffix}</CaptionText>
          ) : undefined
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
      {error !== undefined && (
        <AnnouncedCaption tone="danger">{error}</AnnouncedCaption>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: 6},
  field: {
    gap: 4,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: layout.controlRadius,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // The border of the field shows focus.
  input: {minHeight: 48, outlineWidth: 0, outlineStyle: 'solid'},
  suffix: {marginTop: 4, marginLeft: 4},
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
