// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { debugServerUrl, releaseServerUrl } from './src/generated/serverUrls';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();
const defaultServerUrl = __DEV__ ? debugServerUrl : releaseServerUrl;

function NativeApp() {
  return <App services={services} defaultServerUrl={defaultServerUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
