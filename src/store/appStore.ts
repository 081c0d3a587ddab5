import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import type {AppServices} from 'services/appServices';
import {createPreferenceStorage} from 'services/preferenceStorage';
import {addConnectionListeners} from './connectionListeners';
import {disconnectFromKit} from './connectionThunks';
import {appActivityChanged, networkChanged} from './environmentSlice';
import {addPreferenceListeners} from './preferenceListeners';
import {preferencesLoaded} from './preferencesSlice';
import {
  rootReducer,
  type AppDispatch,
  type AppThunk,
  type RootState,
  type StoreContext,
} from './rootReducer';

export function createAppStore(services: AppServices) {
  const context: StoreContext = {
    services,
    preferenceStorage: createPreferenceStorage(services.storage),
    kitClient: null,
    debounceTimers: new Map(),
  };
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({extra: context});
  addConnectionListeners(listeners.startListening);
  addPreferenceListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both development checks would walk 600 samples on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

/** Loads the preferences and follows the platform's state. Returns the function that stops all activity. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, {services, preferenceStorage}) => {
    preferenceStorage
      .load()
      .then(loaded => dispatch(preferencesLoaded(loaded)));
    const unsubscribeFromNetwork = services.subscribeToNetwork(network =>
      dispatch(networkChanged(network)),
    );
    const unsubscribeFromAppActivity = services.subscribeToAppActivity(
      activity => dispatch(appActivityChanged(activity)),
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppActivity();
      dispatch(disconnectFromKit());
    };
  };
}
