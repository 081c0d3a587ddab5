import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppButton, Banner, CaptionText, FigureText} from 'components';
import {
  formatReading,
  formatReadingWithUnit,
  getSensorUnit,
} from 'domain/readings';
import type {SensorKey} from 'domain/sensors';
import {
  isTestFinished,
  type SensorTest,
  type SensorTestResult,
} from 'guides/sensorTest';
import {useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectReading} from 'store/readingsSlice';
import {selectSensorStatus} from 'store/sensorStatus';
import {strings} from 'strings';
import {layout} from 'theme';
import {NumberedItem, ProseText} from '../prose';
import {useSensorTest} from './useSensorTest';

const FAILURE_STYLE = {tone: 'warning', icon: 'alert-outline'} as const;

const PHASE_STYLES = {
  measuringBaseline: {tone: 'info', icon: 'timer-sand'},
  awaitingResponse: {tone: 'info', icon: 'hand-pointing-right'},
  responded: {tone: 'success', icon: 'check-circle'},
  reversed: FAILURE_STYLE,
  unsteady: FAILURE_STYLE,
  alreadyActive: FAILURE_STYLE,
  noResponse: FAILURE_STYLE,
} as const;

function describeResult(
  sensorKey: SensorKey,
  result: SensorTestResult,
): string {
  if (!('response' in result)) {
    return strings.guideTest[result.phase];
  }
  const describeChange =
    result.phase === 'responded'
      ? strings.guideTest.describeResponse
      : strings.guideTest.describeReversal;
  return describeChange(
    formatReadingWithUnit(sensorKey, result.baseline),
    formatReadingWithUnit(sensorKey, result.response),
  );
}

function LiveReading({sensorKey}: {sensorKey: SensorKey}) {
  const reading = useAppSelector(state => selectReading(state, sensorKey));
  const status = useAppSelector(state => selectSensorStatus(state, sensorKey));
  const isReachable = useAppSelector(selectIsKitReachable);
  return (
    <View accessible style={styles.reading}>
      <CaptionText>{strings.cardNames[sensorKey]}</CaptionText>
      {status === 'measured' && reading !== null ? (
        <FigureText
          testID="test-value"
          tone={isReachable ? 'text' : 'mutedText'}
          style={styles.value}>
          {formatReading(sensorKey, reading)}
          <CaptionText style={styles.unit}>
            {' '}
            {getSensorUnit(sensorKey)}
          </CaptionText>
        </FigureText>
      ) : (
        <FigureText tone="mutedText" style={styles.status}>
          {strings.readings[status === 'waiting' ? 'waiting' : 'noReading']}
        </FigureText>
      )}
    </View>
  );
}

type Props = {test: SensorTest; onShowChecks(): void};

export function SensorTestPanel({test, onShowChecks}: Props) {
  const {result, startTest, stopTest} = useSensorTest(test);
  const status = useAppSelector(state =>
    selectSensorStatus(state, test.sensorKey),
  );
  const isReachable = useAppSelector(selectIsKitReachable);
  const message = result && describeResult(test.sensorKey, result);
  const isRunning = result !== undefined && !isTestFinished(result);
  const checkAction = {
    testID: 'test-checks-button',
    title: strings.guide.check,
    onPress: onShowChecks,
  };

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (status === 'notOnKit') {
    return (
      <Banner tone="info" icon="information-outline">
        {strings.guideTest.notOnKit}
      </Banner>
    );
  }
  return (
    <>
      <NumberedItem number={1}>
        <ProseText>
          {strings.guideTest.describeRestStep(test.restPrompt)}
        </ProseText>
      </NumberedItem>
      <NumberedItem number={2}>
        <ProseText>
          {strings.guideTest.describeActionStep(test.actionPrompt)}
        </ProseText>
      </NumberedItem>
      <View style={styles.row}>
        <LiveReading sensorKey={test.sensorKey} />
        {isRunning ? (
          <AppButton
            testID="stop-test-button"
            variant="secondary"
            title={strings.guideTest.stop}
            onPress={stopTest}
          />
        ) : (
          <AppButton
            testID="start-test-button"
            variant={result?.phase === 'responded' ? 'secondary' : 'primary'}
            title={result ? strings.guideTest.restart : strings.guideTest.start}
            disabled={!isReachable || status !== 'measured'}
            onPress={startTest}
          />
        )}
      </View>
      {status === 'noReading' ? (
        <Banner {...FAILURE_STYLE} action={checkAction}>
          {strings.guide.noReading}
        </Banner>
      ) : (
        result && (
          <Banner
            testID="test-result"
            {...PHASE_STYLES[result.phase]}
            action={
              PHASE_STYLES[result.phase] === FAILURE_STYLE
                ? checkAction
                : undefined
            }>
            {message}
          </Banner>
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: layout.gap,
  },
  reading: {flexGrow: 1},
  value: {fontSize: 30, lineHeight: 36},
  unit: {fontSize: 15, fontWeight: '400'},
  status: {fontSize: 20, lineHeight: 36},
});
