import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {
  AppButton,
  BuzzerInput,
  CaptionText,
  FigureText,
  Icon,
  RgbInput,
  ServoInput,
  Toggle,
} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import {findColorName, formatHexColor} from 'domain/colors';
import type {OutputKey} from 'domain/outputs';
import {useAppSelector} from 'hooks';
import {selectIsOutputLocked} from 'store/potMappingSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {LcdControl} from './lcdControl';
import {useOutputControl} from './useOutputControl';

function SwitchControl({target}: {target: 'led' | 'relay'}) {
  const styles = useStyles();
  const {value, disabled, onChange} = useOutputControl(target);
  const stateText = value?.on ? strings.common.on : strings.common.off;
  return (
    <View style={styles.switchRow}>
      <FigureText
        testID={`${target}-value`}
        tone={disabled || !value ? 'mutedText' : 'text'}
        style={value ? styles.state : styles.unsetState}>
        {value ? stateText : strings.controls.notSet}
      </FigureText>
      <Toggle
        testID={`${target}-switch`}
        label={strings.cardNames[target]}
        value={value?.on ?? false}
        disabled={disabled}
        onChange={on => onChange({on})}
      />
    </View>
  );
}

function RgbControl() {
  const styles = useStyles();
  const control = useOutputControl('rgb');
  const hex = control.value && formatHexColor(control.value);
  const name = control.value && findColorName(control.value);
  const isLit = hex !== undefined && name !== 'off' && !control.disabled;
  return (
    <View>
      <View style={styles.mixRow}>
        <View
          style={[
            styles.mixedColor,
            isLit && {backgroundColor: hex, boxShadow: `0 0 12px ${hex}99`},
          ]}
        />
        <FigureText
          testID="rgb-value"
          tone={control.disabled || !hex ? 'mutedText' : 'text'}
          style={hex ? styles.state : styles.unsetState}>
          {name ? strings.colorNames[name] : (hex ?? strings.controls.notSet)}
        </FigureText>
      </View>
      <RgbInput {...control} />
    </View>
  );
}

function ServoControl() {
  return <ServoInput {...useOutputControl('servo')} />;
}

function BuzzerControl() {
  const {disabled, onChange: sendBeep} = useOutputControl('buzzer');
  const [beep, setBeep] = useState({durationMs: 200});
  return (
    <BuzzerInput
      testIDPrefix="buzzer"
      value={beep}
      disabled={disabled}
      onChange={setBeep}>
      <AppButton
        testID="buzzer-button"
        icon="bell-ring-outline"
        title={strings.controls.beep}
        disabled={disabled}
        onPress={() => sendBeep(beep)}
      />
    </BuzzerInput>
  );
}

function PotLockNotice({target}: {target: OutputKey}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  return (
    <Pressable
      testID={`${target}-lock`}
      role="button"
      accessibilityHint={strings.controls.changeMapping}
      onPress={() => navigation.navigate('PotMapping')}
      style={({pressed}) => [styles.lock, pressed && styles.pressed]}>
      <Icon name="lock" size={16} color={colors.onTint} />
      <CaptionText tone="onTint" style={styles.lockText}>
        {strings.controls.lockedByPot}
      </CaptionText>
    </Pressable>
  );
}

const CONTROLS = {
  led: <SwitchControl target="led" />,
  relay: <SwitchControl target="relay" />,
  rgb: <RgbControl />,
  servo: <ServoControl />,
  buzzer: <BuzzerControl />,
  lcd: <LcdControl />,
};

/** The live control of one output, without a card around it. */
export function OutputControl({target}: {target: OutputKey}) {
  const isLocked = useAppSelector(state => selectIsOutputLocked(state, target));
  return (
    <>
      {CONTROLS[target]}
      {isLocked && <PotLockNotice target={target} />}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  switchRow: {flexDirection: 'row', alignItems: 'center', marginVertical: -6},
  state: {flex: 1, fontSize: 22},
  unsetState: {flex: 1, fontSize: 17},
  mixRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 4,
  },
  mixedColor: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: layout.minTouchSize,
    paddingHorizontal: 10,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.tint,
  },
  lockText: {flex: 1, fontWeight: '600'},
  pressed: {opacity: 0.6},
}));
