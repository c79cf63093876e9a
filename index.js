// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';

// The default reachability check polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

const services = createPhoneServices();

// After killing the process, Android can restart the recording service without mounting any UI.
services.backgroundTask.registerRestartTask();
services.recorder.recover();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
