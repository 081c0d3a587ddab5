import type {NavigatorScreenParams} from '@react-navigation/native';
import type {GuideId} from 'domain/cards';
import type {RuleSource} from 'domain/ruleSource';
import type {SensorKey} from 'domain/sensors';

export type TabParamList = {
  Dashboard: undefined;
  Rules: undefined;
  Guides: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Connect: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SensorDetail: {sensorKey: SensorKey};
  DashboardLayout: undefined;
  RuleEditor: RuleSource | undefined;
  Guide: {guideId: GuideId};
  WiringDiagram: {guideId: GuideId; stepIndex: number | null};
  Device: undefined;
  CopySetup: undefined;
  Calibration: undefined;
  PotMapping: undefined;
  Firmware: undefined;
  About: undefined;
  WebPage: {url: string};
};

// Types `useNavigation()` in the screens, which do not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
