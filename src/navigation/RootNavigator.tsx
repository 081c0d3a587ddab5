import {NavigationContainer} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useState} from 'react';
import {useAppTheme, useTransitionDuration} from 'contexts';
import {useAppStore} from 'hooks';
import {selectHasKit} from 'store/connectionSlice';
import {strings} from 'strings';
import {renderFocusedLayout} from './focusedStoreProvider';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

function createScreenOptions(duration: number): StackNavigationOptions {
  const transition = {animation: 'timing', config: {duration}} as const;
  return {
    title: strings.appName,
    headerShown: false,
    cardStyle: {flex: 1},
    // FlashList measures itself during a transition, which a scaling one would distort.
    animation: duration === 0 ? 'none' : 'slide_from_right',
    // The default of 50 pt would take a drag that starts on a slider or a chart.
    gestureResponseDistance: 20,
    transitionSpec: {open: transition, close: transition},
  };
}

// `getComponent` defers the evaluation of a screen and its libraries until it is opened.
export function RootNavigator() {
  const theme = useAppTheme();
  const duration = useTransitionDuration();
  // The error boundary can mount this again while a kit is connected.
  const store = useAppStore();
  const [hadKitOnMount] = useState(() => selectHasKit(store.getState()));
  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator
        initialRouteName={hadKitOnMount ? 'Tabs' : 'Connect'}
        screenOptions={createScreenOptions(duration)}
        screenLayout={renderFocusedLayout}>
        <Stack.Screen
          name="Connect"
          getComponent={() =>
            require('screens/connect/ConnectScreen').ConnectScreen
          }
        />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="SensorDetail"
          getComponent={() =>
            require('screens/dashboard/sensorDetail/SensorDetailScreen')
              .SensorDetailScreen
          }
        />
        <Stack.Screen
          name="DashboardLayout"
          getComponent={() =>
            require('screens/dashboard/layout/DashboardLayoutScreen')
              .DashboardLayoutScreen
          }
        />
        <Stack.Screen
          name="RuleEditor"
          getComponent={() =>
            require('screens/rules/editor/RuleEditorScreen').RuleEditorScreen
          }
        />
        <Stack.Screen
          name="Guide"
          getComponent={() => require('screens/guides/GuideScreen').GuideScreen}
        />
        <Stack.Screen
          name="WiringDiagram"
          getComponent={() =>
            require('screens/guides/WiringDiagramScreen').WiringDiagramScreen
          }
        />
        <Stack.Screen
          name="Device"
          getComponent={() =>
            require('screens/settings/device/DeviceScreen').DeviceScreen
          }
        />
        <Stack.Screen
          name="CopySetup"
          getComponent={() =>
            require('screens/settings/copySetup/CopySetupScreen')
              .CopySetupScreen
          }
        />
        <Stack.Screen
          name="Calibration"
          getComponent={() =>
            require('screens/settings/calibration/CalibrationScreen')
              .CalibrationScreen
          }
        />
        <Stack.Screen
          name="PotMapping"
          getComponent={() =>
            require('screens/settings/potMapping/PotMappingScreen')
              .PotMappingScreen
          }
        />
        <Stack.Screen
          name="Firmware"
          getComponent={() =>
            require('screens/settings/firmware/FirmwareScreen').FirmwareScreen
          }
        />
        <Stack.Screen
          name="About"
          getComponent={() =>
            require('screens/settings/about/AboutScreen').AboutScreen
          }
        />
        <Stack.Screen
          name="WebPage"
          getComponent={() =>
            require('screens/webPage/WebPageScreen').WebPageScreen
          }
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
