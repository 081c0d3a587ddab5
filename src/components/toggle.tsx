import {useEffect, useState} from 'react';
import {Animated, Pressable, View} from 'react-native';
import {createThemedStyles, useTransitionDuration} from 'contexts';
import {layout} from 'theme';

const THUMB_TRAVEL = 20;

type Props = {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
};

/** A switch with a 44 pt touch target, which the platforms' switches lack. */
export function Toggle({
  label,
  value,
  onChange,
  disabled = false,
  testID,
}: Props) {
  const styles = useStyles();
  const duration = useTransitionDuration();
  const toValue = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, toValue, duration]);

  return (
    <Pressable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({pressed}) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {minHeight: layout.minTouchSize, justifyContent: 'center'},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.thumb,
  },
}));
