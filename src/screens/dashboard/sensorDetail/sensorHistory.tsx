import {StyleSheet} from 'react-native';
import {AccentBar, CaptionText, Card} from 'components';
import {useAppTheme} from 'contexts';
import type {Threshold} from 'domain/chartThresholds';
import {isMeasuredSample} from 'domain/history';
import {SENSORS, type SensorKey} from 'domain/sensors';
import {useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {strings} from 'strings';
import {SampleHeadline} from './sampleHeadline';
import {SensorChart} from './sensorChart';
import {SummaryCard} from './summaryCard';
import {useSampleCursor} from './useSampleCursor';

type Props = {
  sensorKey: SensorKey;
  thresholds: Threshold[];
};

/** Everything that depends on the samples. A poll renders nothing above this component. */
export function SensorHistory({sensorKey, thresholds}: Props) {
  const {accents, colors} = useAppTheme();
  const isReachable = useAppSelector(selectIsKitReachable);
  const cursor = useSampleCursor(sensorKey);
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
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: {gap: 8},
  hint: {fontSize: 12, textAlign: 'center'},
});
