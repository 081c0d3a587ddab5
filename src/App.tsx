import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from 'components';
import {ServicesContext} from 'contexts';
import {useAppSelector} from 'hooks';
import {RootNavigator} from 'navigation/RootNavigator';
import {AppThemeProvider} from 'screens/shared/appThemeProvider';
import {ConnectionAnnouncer} from 'screens/shared/connectionAnnouncer';
import {ToastHost} from 'screens/shared/toastHost';
import type {AppServices} from 'services/appServices';
import {createAppStore, startApp} from 'store/appStore';
import {selectArePreferencesLoaded} from 'store/preferencesSlice';

function AppContent() {
  // Rendering before the stored theme is known would flash the wrong one.
  if (!useAppSelector(selectArePreferencesLoaded)) {
    return null;
  }
  return (
    <AppThemeProvider>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
      <ConnectionAnnouncer />
    </AppThemeProvider>
  );
}

export function App({services}: {services: AppServices}) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.dispatch(startApp()), [store]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppContent />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
