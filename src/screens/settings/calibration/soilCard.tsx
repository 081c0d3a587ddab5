import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CaptionText, Card, CardHeading, FigureText} from 'components';
import {useAppTheme} from 'contexts';
import {computeSoilPercent, type SoilCalibration} from 'domain/calibration';
import {formatReading, getSensorUnit, type ReadingValue} from 'domain/readings';
import {SENSORS} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {ReadingAge} from 'screens/shared/readingAge';
import {
  selectReading,
  selectSoilRaw,
  selectStaleSince,
} from 'store/readingsSlice';
import {strings} from 'strings';
import {clamp} from 'tools';

const MIN_FIGURE_WIDTH = 110;

type Props = {
  /** The captured values, once they are usable. Until then the card shows the kit's own percentage. */
  previewCalibration: SoilCalibration | null;
  isRawReported: boolean;
};

type LiveProps = Props & {isStale: boolean; color: string};

type FigureProps = {
  label: string;
  text: string;
  unit?: string;
  isStale: boolean;
  testID: string;
};

function LabeledFigure({label, text, unit, isStale, testID}: FigureProps) {
  const flexBasis = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.figure, {flexBasis}]}>
      <FigureText
        testID={testID}
        tone={isStale ? 'mutedText' : 'text'}
        maxFontSizeMultiplier={1.5}
        style={styles.number}>
        {text}
        {unit && (
          <FigureText
            tone="mutedText"
            style={styles.unit}>{` ${unit}`}</FigureText>
        )}
      </FigureText>
      <CaptionText>{label}</CaptionText>
    </View>
  );
}

function MoistureBar({percent, color}: {percent: ReadingValue; color: string}) {
  const {colors} = useAppTheme();
  const width = `${clamp(Number(percent), 0, 100)}%` as const;
  return (
    <View aria-hidden style={styles.barRow}>
      <CaptionText>{strings.calibration.dry}</CaptionText>
      <View style={[styles.track, {backgroundColor: colors.border}]}>
        <View style={[styles.bar, {width, backgroundColor: color}]} />
      </View>
      <CaptionText>{strings.calibration.wet}</CaptionText>
    </View>
  );
}

function LiveValues({
  previewCalibration,
  isRawReported,
  isStale,
  color,
}: LiveProps) {
  const raw = useAppSelector(selectSoilRaw);
  const kitPercent = useAppSelector(state => selectReading(state, 'soil'));
  const isPreview = previewCalibration !== null && raw !== null;
  const percent = isPreview
    ? computeSoilPercent(raw, previewCalibration)
    : kitPercent;
  const {noValue} = strings.common;
  return (
    <>
      <View style={styles.figures}>
        {isRawReported && (
          <LabeledFigure
            testID="soil-raw-value"
            label={strings.calibration.rawValue}
            text={String(raw ?? noValue)}
            isStale={isStale}
          />
        )}
        <LabeledFigure
          testID="soil-percent-value"
          label={
            isPreview
              ? strings.calibration.preview
              : strings.calibration.kitReading
          }
          text={percent === null ? noValue : formatReading('soil', percent)}
          unit={getSensorUnit('soil')}
          isStale={isStale}
        />
      </View>
      <MoistureBar percent={percent} color={color} />
    </>
  );
}

export function SoilCard(props: Props) {
  const {accents, colors} = useAppTheme();
  const isStale = useAppSelector(state => selectStaleSince(state) !== null);
  const color = isStale ? colors.outline : accents[SENSORS.soil.accent];
  return (
    <Card style={styles.card}>
      <CardHeading
        title={strings.cardNames.soil}
        icon={SENSORS.soil.icon}
        accentColor={color}
      />
      <LiveValues {...props} isStale={isStale} color={color} />
      {isStale && props.isRawReported && (
        <CaptionText testID="soil-stale-note" tone="warning">
          {strings.calibration.stale}
          <ReadingAge freshText="" />
        </CaptionText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 22},
  figure: {flexGrow: 1},
  number: {fontSize: 36},
  unit: {fontSize: 18, fontWeight: '400'},
  barRow: {flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 6},
  track: {flex: 1, height: 10, borderRadius: 5, overflow: 'hidden'},
  bar: {height: 10, borderRadius: 5},
});
