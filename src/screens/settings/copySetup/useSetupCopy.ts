import {useEffect, useRef, useState} from 'react';
import type {RequestFailure, RequestResult} from 'domain/requestResult';
import {
  countChanges,
  hasUnreviewedChange,
  planSetupCopy,
  type CopyPlan,
  type KitSetup,
} from 'domain/setupCopy';
import {useAppDispatch} from 'hooks';
import {applyCopyPlan, readKitSetup} from 'store/setupCopyThunks';

export type CopyRun = {
  /** "outdated" is a second review, of a destination that changed after the first. */
  phase: 'review' | 'outdated' | 'copying' | 'ended';
  plan: CopyPlan;
  /** The result of each write that was attempted, by its index in `plan`. */
  results: Record<number, RequestResult<unknown>>;
  /** Why the destination could not be read again before writing. */
  checkFailure?: RequestFailure;
};

export function countAppliedChanges({results}: CopyRun): number {
  return Object.values(results).filter(result => result.ok).length;
}

export function isRunComplete(run: CopyRun): boolean {
  return countAppliedChanges(run) === countChanges(run.plan);
}

/** Holds the copy to one destination. Unmounting stops it after the write in flight. */
export function useSetupCopy(source: KitSetup, destination: KitSetup) {
  const dispatch = useAppDispatch();
  const abortController = useRef<AbortController | null>(null);
  const [run, setRun] = useState<CopyRun>(() => ({
    phase: 'review',
    plan: planSetupCopy(source, destination),
    results: {},
  }));

  useEffect(() => () => abortController.current?.abort(), []);

  function recordResult(index: number, result: RequestResult<unknown>) {
    setRun(current => ({
      ...current,
      results: {...current.results, [index]: result},
    }));
  }

  /** Plans again from what the kit holds now, so that a retry adds nothing twice. */
  async function applyChanges() {
    const controller = new AbortController();
    abortController.current = controller;
    setRun({...run, phase: 'copying', checkFailure: undefined});

    const latest = await dispatch(readKitSetup());
    if (!latest.ok) {
      setRun({...run, checkFailure: latest.failure});
      return;
    }
    const plan = planSetupCopy(source, latest.value);
    if (
      latest.value.device.name !== destination.device.name ||
      hasUnreviewedChange(plan, run.plan)
    ) {
      setRun({phase: 'outdated', plan, results: {}});
      return;
    }

    setRun({phase: 'copying', plan, results: {}});
    await dispatch(applyCopyPlan(plan, recordResult, controller.signal));
    setRun(current => ({...current, phase: 'ended'}));
  }

  return {run, applyChanges};
}
