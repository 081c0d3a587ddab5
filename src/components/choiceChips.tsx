import {Pressable, View} from 'react-native';
import {createThemedStyles} from 'contexts';
import {layout} from 'theme';
import {BodyText} from './typography';

export type Choice<Value> = {
  value: Value;
  title: string;
  /** Replaces `title` for screen readers. */
  label?: string;
  testID?: string;
};

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
};

/** A row of mutually exclusive choices that wraps when it runs out of width. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
  disabled = false,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const isHighlighted = isSelected && !disabled;
        const inactiveTone = disabled ? 'mutedText' : 'text';
        return (
          <Pressable
            key={choice.title}
            testID={choice.testID}
            role="radio"
            aria-label={choice.label ?? choice.title}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={({pressed}) => [
              styles.chip,
              isSelected && (disabled ? styles.outlined : styles.highlighted),
              pressed && styles.pressed,
            ]}>
            <BodyText
              tone={isHighlighted ? 'onPrimary' : inactiveTone}
              style={styles.title}>
              {choice.title}
            </BodyText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    flexGrow: 1,
    minWidth: layout.minTouchSize,
    minHeight: layout.minTouchSize,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.controlRadius,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  highlighted: {backgroundColor: colors.primary},
  outlined: {borderColor: colors.outline},
  pressed: {opacity: 0.6},
  title: {fontSize: 15, fontWeight: '600'},
}));
