// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {registerBackgroundSync} from './src/features/sync/backgroundSync';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices();
registerBackgroundSync(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
