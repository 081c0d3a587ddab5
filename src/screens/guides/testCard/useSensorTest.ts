import {useState} from 'react';
import {isMeasuredSample} from 'domain/history';
import {
  evaluateSensorTest,
  isTestFinished,
  type SensorTest,
  type SensorTestResult,
} from 'guides/sensorTest';
import {useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectSamples} from 'store/readingsSlice';

type TestRun = {startedAt: number; finalResult?: SensorTestResult};

/** Runs `test` on the samples that arrive after `startTest`. `result` is undefined before that. */
export function useSensorTest(test: SensorTest) {
  const [run, setRun] = useState<TestRun>();
  const isReachable = useAppSelector(selectIsKitReachable);
  const samples = useAppSelector(state =>
    run && !run.finalResult ? selectSamples(state, test.sensorKey) : undefined,
  );

  let result = run?.finalResult;
  if (samples && !isReachable) {
    // The kit may be rewired before it returns, which would invalidate the baseline.
    setRun(undefined);
  } else if (run && samples) {
    const values = samples
      .filter(isMeasuredSample)
      .filter(sample => sample.ts > run.startedAt)
      .map(sample => sample.value);
    result = evaluateSensorTest(test, values);
    // The result is stored, because its samples later leave the history.
    if (isTestFinished(result)) {
      setRun({...run, finalResult: result});
    }
  }

  return {
    result,
    startTest: () => setRun({startedAt: Date.now()}),
    stopTest: () => setRun(undefined),
  };
}
