import 'react-native-get-random-values';
import './src/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/native/createDeviceServices';
import { createServices } from './src/services/createServices';

const services = createServices(createDeviceServices());

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
