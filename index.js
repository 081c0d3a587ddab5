import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import {createNativeServices} from 'native/nativeServices';
import {name as appName} from './app.json';
import {App} from './src/App';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
