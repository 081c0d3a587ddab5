import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectIsInBackground} from 'store/environmentSlice';
import {refreshRules} from 'store/ruleThunks';

const RULE_POLL_INTERVAL_MS = 2000;

/** Reads the rule list on focus and then at an interval while the screen is visible, with at most one read outstanding. */
export function useRulePolling() {
  const dispatch = useAppDispatch();
  const isReadingRef = useRef(false);
  const shouldPoll = useAppSelector(
    state => selectIsKitReachable(state) && !selectIsInBackground(state),
  );
  useFocusEffect(
    useCallback(() => {
      if (!shouldPoll) {
        return;
      }
      async function pollRules() {
        if (!isReadingRef.current) {
          isReadingRef.current = true;
          await dispatch(refreshRules());
          isReadingRef.current = false;
        }
      }
      pollRules();
      const timer = setInterval(pollRules, RULE_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch, shouldPoll]),
  );
}
