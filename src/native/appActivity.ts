import {AppState, type AppStateStatus} from 'react-native';
import type {AppActivity, Subscribe} from 'services/appServices';

function toAppActivity(status: AppStateStatus): AppActivity {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const subscribeToAppActivity: Subscribe<AppActivity> = listener => {
  listener(toAppActivity(AppState.currentState));
  const subscription = AppState.addEventListener('change', status =>
    listener(toAppActivity(status)),
  );
  return () => subscription.remove();
};
