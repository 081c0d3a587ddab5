import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {selectIsInBackground} from 'store/environmentSlice';
import {useAppSelector} from './store';

/** Returns the time since `since`. It updates each second, but only while the calling screen is visible. */
export function useElapsedMs(since: number): number {
  const [now, setNow] = useState(Date.now);
  const isInBackground = useAppSelector(selectIsInBackground);
  useFocusEffect(
    useCallback(() => {
      if (isInBackground) {
        return;
      }
      const updateNow = () => setNow(Date.now());
      updateNow();
      const timer = setInterval(updateNow, 1000);
      return () => clearInterval(timer);
    }, [isInBackground]),
  );
  return Math.max(0, now - since);
}
