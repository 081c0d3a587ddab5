import type {Action, OutputKey, OutputPayloads} from 'domain/outputs';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectIsKitReachable} from 'store/connectionSlice';
import {selectOutputPayload} from 'store/outputsSlice';
import {
  flushDebouncedCommand,
  sendCommand,
  sendDebouncedCommand,
} from 'store/outputThunks';
import {selectIsOutputLocked} from 'store/potMappingSlice';

/** Returns the props that connect an output's input to the kit. */
export function useOutputControl<Key extends OutputKey>(target: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectOutputPayload(state, target));
  const disabled = useAppSelector(
    state =>
      !selectIsKitReachable(state) || selectIsOutputLocked(state, target),
  );
  const createAction = (payload: OutputPayloads[Key]) =>
    ({target, payload}) as Action;
  return {
    value,
    disabled,
    testIDPrefix: target,
    onChange: (payload: OutputPayloads[Key]) =>
      dispatch(sendCommand(createAction(payload))),
    onSlide: (payload: OutputPayloads[Key]) =>
      dispatch(sendDebouncedCommand(createAction(payload))),
    onSlideEnd: () => dispatch(flushDebouncedCommand(target)),
  };
}
