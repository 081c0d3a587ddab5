import {AccessibilityInfo, useWindowDimensions, View} from 'react-native';
import {
  AppButton,
  CaptionText,
  Card,
  CardTitle,
  FigureText,
  Icon,
  TextField,
} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import type {SoilCalibration, SoilRawError} from 'domain/calibration';
import {useAppSelector, useAppStore} from 'hooks';
import {selectAreReadingsFresh, selectSoilRaw} from 'store/readingsSlice';
import type {RootState} from 'store/rootReducer';
import {strings} from 'strings';
import {layout} from 'theme';
import {ProbeDrawing} from './probeDrawing';

const MIN_CARD_WIDTH = 140;

const STEPS = {
  dryRaw: {number: 1, id: 'dry', background: 'warningTint'},
  wetRaw: {number: 2, id: 'wet', background: 'tint'},
} as const;

type Props = {
  field: keyof SoilCalibration;
  text: string;
  error?: SoilRawError;
  /** The kit does not report `soilRaw`, so the value is typed. */
  isTyped: boolean;
  /** This is the next step to do. */
  isCurrent: boolean;
  /** The two values are too close. */
  isRejected: boolean;
  onChange(text: string): void;
};

function selectFreshSoilRaw(state: RootState): number | null {
  return selectAreReadingsFresh(state) ? selectSoilRaw(state) : null;
}

function CaptureControl({
  field,
  text,
  error,
  isCurrent,
  isRejected,
  onChange,
}: Props) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const store = useAppStore();
  const canCapture = useAppSelector(
    state => selectFreshSoilRaw(state) !== null,
  );
  const {capture, recapture} = strings.calibration.steps[field];
  const {id} = STEPS[field];

  function captureReading() {
    const raw = selectFreshSoilRaw(store.getState());
    if (raw !== null) {
      onChange(String(raw));
      AccessibilityInfo.announceForAccessibility(
        strings.calibration.formatCaptured(raw),
      );
    }
  }

  return (
    <>
      <View style={styles.capturedRow}>
        <FigureText
          testID={`${id}-raw-value`}
          tone={text ? 'text' : 'mutedText'}
          style={text ? styles.captured : styles.notCaptured}>
          {text || strings.calibration.notCaptured}
        </FigureText>
        {text !== '' && !error && !isRejected && (
          <Icon name="check-circle" size={20} color={colors.success} />
        )}
      </View>
      {error && (
        <CaptionText role="alert" tone="danger">
          {strings.calibration.rawErrors[error]}
        </CaptionText>
      )}
      <AppButton
        testID={`capture-${id}-button`}
        variant={isCurrent ? 'primary' : 'secondary'}
        title={text ? strings.calibration.recapture : capture}
        label={text ? recapture : capture}
        disabled={!canCapture}
        onPress={captureReading}
      />
    </>
  );
}

export function StepCard(props: Props) {
  const {field, text, error, isTyped, onChange} = props;
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const {number, id, background} = STEPS[field];
  const {title, detail, fieldLabel} = strings.calibration.steps[field];
  return (
    <Card style={[styles.card, {flexBasis: MIN_CARD_WIDTH * fontScale}]}>
      <View style={[styles.picture, {backgroundColor: colors[background]}]}>
        <ProbeDrawing isWet={field === 'wetRaw'} />
        <View style={styles.badge}>
          <CardTitle maxFontSizeMultiplier={1.3}>{number}</CardTitle>
        </View>
      </View>
      <View style={styles.body}>
        <View style={!isTyped && styles.instructions}>
          <CardTitle role="heading">{title}</CardTitle>
          <CaptionText style={styles.detail}>{detail}</CaptionText>
        </View>
        {isTyped ? (
          <TextField
            testID={`${id}-raw-input`}
            label={fieldLabel}
            placeholder={strings.calibration.rawPlaceholder}
            value={text}
            error={error && strings.calibration.rawErrors[error]}
            keyboardType="number-pad"
            returnKeyType="done"
            onChangeText={onChange}
          />
        ) : (
          <CaptureControl {...props} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {flexGrow: 1, padding: 6, gap: 0},
  picture: {overflow: 'hidden', borderRadius: layout.cardRadius - 6},
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  body: {flexGrow: 1, gap: 8, padding: 6, paddingTop: 10},
  instructions: {flexGrow: 1},
  detail: {marginTop: 2},
  capturedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 30,
  },
  captured: {flexShrink: 1, fontSize: 24},
  notCaptured: {flexShrink: 1, fontSize: 15},
}));
