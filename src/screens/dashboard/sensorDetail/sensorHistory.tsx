import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AccentBar, CaptionText, Card} from 'components';
import {useAppTheme} from 'contexts';
import {computeValueAxis} from 'domain/chartAxes';
import {listThresholds} from 'domain/chartThresholds';
import {isMeasuredSample} from 'domain/history';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectRuleEntries} from 'store/rulesSlice';
import {strings} from 'strings';
import {SampleHeadline} from './sampleHeadline';
import {SensorChart} from './sensorChart';
import {SummaryCard} from './summaryCard';
import {ThresholdList} from './thresholdList';
import {useSampleCursor} from './useSampleCursor';

type Props = {
  sensorKey: SensorKey;
  /** Shown between the summary and the thresholds, whose list can be long. */
  children: ReactNode;
};

/** Everything that depends on the samples. A poll renders nothing above this component. */
export function SensorHistory({sensorKey, children}: Props) {
  const {accents, colors} = useAppTheme();
  const isReachable = useAppSelector(selectIsKitReachable);
  const ruleEntries = useAppSelector(selectRuleEntries);
  const thresholds = listThresholds(ruleEntries ?? [], sensorKey);
  const cursor = useSampleCursor(sensorKey);
  const valueAxis = computeValueAxis(
    sensorKey,
    cursor.samples,
    thresholds.map(({value}) => Number(value)),
  );
  const color = isReachable
    ? accents[SENSORS[sensorKey].accent]
    : colors.outline;

  return (
    <>
      <Card style={styles.chartCard}>
        <AccentBar color={color} />
        <SampleHeadline
          sensorKey={sensorKey}
          cursor={cursor}
          isMuted={!isReachable}
        />
        <SensorChart
          sensorKey={sensorKey}
          cursor={cursor}
          valueAxis={valueAxis}
          thresholds={thresholds}
          color={color}
        />
        {cursor.samples.some(isMeasuredSample) && (
          <CaptionText aria-hidden style={styles.hint}>
            {strings.sensorDetail.dragHint}
          </CaptionText>
        )}
      </Card>
      <SummaryCard sensorKey={sensorKey} samples={cursor.samples} />
      {children}
      <ThresholdList
        sensorKey={sensorKey}
        thresholds={thresholds}
        min={valueAxis.min}
        max={valueAxis.max}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: {gap: 8},
  hint: {fontSize: 12, textAlign: 'center'},
});
