import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {liveScreenHidden, liveScreenShown} from 'store/environmentSlice';
import {useAppDispatch} from './store';

/** Polls the kit at once, and then at the live interval while the calling screen is visible. */
export function useLivePolling() {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(liveScreenShown());
      return () => {
        dispatch(liveScreenHidden());
      };
    }, [dispatch]),
  );
}
