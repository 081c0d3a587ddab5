import {StyleSheet, View} from 'react-native';
import {CaptionText, Card, FigureText} from 'components';
import type {Sample} from 'domain/history';
import {formatReading, getSensorUnit} from 'domain/readings';
import {summarizeBooleans, summarizeNumbers} from 'domain/sampleSummary';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {strings} from 'strings';

const text = strings.sensorDetail;

type Props = {sensorKey: SensorKey; samples: readonly Sample[]};

/** `value` is null when no sample has a value. */
type Statistic = {label: string; value: string | number | null; unit: string};

function listNumericStatistics({sensorKey, samples}: Props): Statistic[] {
  const summary = summarizeNumbers(samples);
  return (['lowest', 'average', 'highest'] as const).map(name => ({
    label: text[name],
    value: summary && formatReading(sensorKey, summary[name]),
    unit: getSensorUnit(sensorKey),
  }));
}

function listBooleanStatistics({sensorKey, samples}: Props): Statistic[] {
  const summary = summarizeBooleans(samples);
  const labels = text.activityLabels[sensorKey] ?? text.defaultActivityLabels;
  return [
    {label: labels.count, value: summary && summary.activationCount, unit: ''},
    {
      label: labels.duration,
      value: summary && Math.round(summary.activeDurationMs / 1000),
      unit: text.seconds,
    },
    {
      label: text.activeShare,
      value: summary && Math.round(100 * summary.activeFraction),
      unit: '%',
    },
  ];
}

function StatisticFigure({label, value, unit}: Statistic) {
  return (
    <View accessible style={styles.statistic}>
      <CaptionText>{label}</CaptionText>
      <FigureText style={styles.value}>
        {value ?? strings.common.noValue}
        {value !== null && unit !== '' && (
          <CaptionText style={styles.unit}>{` ${unit}`}</CaptionText>
        )}
      </FigureText>
    </View>
  );
}

export function SummaryCard(props: Props) {
  const statistics =
    SENSORS[props.sensorKey].kind === 'boolean'
      ? listBooleanStatistics(props)
      : listNumericStatistics(props);
  return (
    <Card testID="sample-summary" style={styles.card}>
      {statistics.map(statistic => (
        <StatisticFigure key={statistic.label} {...statistic} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  statistic: {flexGrow: 1, minWidth: '31%', alignItems: 'center'},
  value: {fontSize: 22, lineHeight: 30},
  unit: {fontWeight: '400'},
});
