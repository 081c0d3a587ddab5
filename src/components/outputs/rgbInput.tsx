import {Pressable, View} from 'react-native';
import {createThemedStyles, useAppTheme} from 'contexts';
import {formatHexColor, NAMED_COLORS} from 'domain/colors';
import {MAX_COLOR_CHANNEL, type OutputPayloads} from 'domain/outputs';
import {strings} from 'strings';
import {layout} from 'theme';
import {Icon} from '../icon';
import {LabeledSlider} from '../labeledSlider';
import type {OutputInputProps} from './inputProps';

const CHANNELS = [
  {key: 'r', accent: 'red'},
  {key: 'g', accent: 'green'},
  {key: 'b', accent: 'blue'},
] as const;

export function RgbInput({
  value,
  onChange,
  onSlide,
  onSlideEnd,
  disabled = false,
  testIDPrefix,
}: OutputInputProps<OutputPayloads['rgb']>) {
  const styles = useStyles();
  const {accents} = useAppTheme();
  const color = value ?? {r: 0, g: 0, b: 0};
  const selectedHex = value && formatHexColor(value);
  return (
    <View>
      {CHANNELS.map(({key, accent}) => (
        <LabeledSlider
          key={key}
          testID={`${testIDPrefix}-${key}-slider`}
          label={strings.controls.channels[key]}
          caption={strings.controls.channels[key]}
          value={color[key]}
          valueText={value ? String(color[key]) : strings.common.noValue}
          min={0}
          max={MAX_COLOR_CHANNEL}
          color={accents[accent]}
          disabled={disabled}
          onChange={level => (onSlide ?? onChange)({...color, [key]: level})}
          onRelease={onSlideEnd}
        />
      ))}
      <View
        role="radiogroup"
        aria-label={strings.controls.swatches}
        style={[styles.swatches, disabled && styles.disabled]}>
        {NAMED_COLORS.map(({name, rgb}) => {
          const hex = formatHexColor(rgb);
          return (
            <Pressable
              key={name}
              testID={`${testIDPrefix}-${name}-swatch`}
              role="radio"
              aria-label={strings.colorNames[name]}
              aria-checked={hex === selectedHex}
              disabled={disabled}
              onPress={() => onChange(rgb)}
              style={({pressed}) => [
                styles.ring,
                hex === selectedHex && styles.selectedRing,
                pressed && styles.pressed,
              ]}>
              {name === 'off' ? (
                <View style={styles.swatch}>
                  <Icon name="power" size={20} />
                </View>
              ) : (
                <View style={[styles.swatch, {backgroundColor: hex}]} />
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 4,
  },
  disabled: {opacity: 0.35},
  ring: {
    width: layout.minTouchSize,
    height: layout.minTouchSize,
    padding: 2,
    borderWidth: 2,
    borderRadius: layout.minTouchSize / 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.text},
  pressed: {opacity: 0.6},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.minTouchSize / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
}));
