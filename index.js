// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/native/nativeAdapters';

const adapters = createNativeAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
