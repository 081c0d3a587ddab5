export {useElapsedMs} from './useElapsedMs';
export {useIsReducedMotionEnabled} from './useIsReducedMotionEnabled';
export {useLivePolling} from './useLivePolling';
export {useAppDispatch, useAppSelector, useAppStore} from './store';
