import {useEffect, useEffectEvent, useState} from 'react';
import type {RequestResult} from 'domain/requestResult';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import type {AppThunk} from 'store/rootReducer';

/**
 * Reads from the kit on mount, and after each reconnection until a read succeeds.
 * `result` is null while loading, and keeps the first value that was read.
 */
export function useKitRead<Value>(
  createReadThunk: () => AppThunk<Promise<RequestResult<Value>>>,
) {
  const dispatch = useAppDispatch();
  const isReachable = useAppSelector(selectIsKitReachable);
  const [result, setResult] = useState<RequestResult<Value> | null>(null);

  async function sendRead() {
    const newResult = await dispatch(createReadThunk());
    setResult(current => (current?.ok ? current : newResult));
  }

  const readUnlessLoaded = useEffectEvent(() => {
    if (!result?.ok) {
      sendRead();
    }
  });
  useEffect(() => {
    if (isReachable) {
      readUnlessLoaded();
    }
  }, [isReachable]);

  return {
    result,
    retryRead() {
      setResult(null);
      sendRead();
    },
  };
}
