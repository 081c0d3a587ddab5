import type {PreferenceChanges} from 'services/preferenceStorage';
import {strings} from 'strings';
import {appActivityChanged} from './environmentSlice';
import {
  appSettingsChanged,
  cardPrefsChanged,
  firmwareChecked,
  selectCardPrefs,
} from './preferencesSlice';
import type {AppThunk, StartListening} from './rootReducer';
import {toastRequested} from './toastSlice';

function savePreferences(changes: PreferenceChanges): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {preferenceStorage}) => {
    if (!(await preferenceStorage.save(changes))) {
      const text = strings.common.storageFailed;
      dispatch(toastRequested({text, tone: 'error'}));
    }
  };
}

export function addPreferenceListeners(startListening: StartListening) {
  startListening({
    actionCreator: appSettingsChanged,
    effect: ({payload}, {dispatch}) =>
      dispatch(savePreferences({appSettings: payload})),
  });

  startListening({
    actionCreator: cardPrefsChanged,
    effect: (_action, {dispatch, getState}) =>
      dispatch(savePreferences({cardPrefs: selectCardPrefs(getState())})),
  });

  startListening({
    actionCreator: firmwareChecked,
    effect: ({payload}, {dispatch}) =>
      dispatch(savePreferences({firmwareCheck: payload})),
  });

  // Leaving the app is the last chance to retry a failed write.
  startListening({
    actionCreator: appActivityChanged,
    effect: (_action, {extra}) => {
      extra.preferenceStorage.save({});
    },
  });
}
