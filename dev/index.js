// Phone entry point with simulated boards, for emulators, which have no radio.
// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeAdapters } from '../src/native/nativeAdapters';
import { createFakePermissions } from './adapters/fakePermissions';
import { createPreviewBoards, createSimulatedRadio } from './simulator';

const adapters = {
  ...createNativeAdapters(),
  ble: createSimulatedRadio(Object.values(createPreviewBoards())),
  permissions: createFakePermissions(),
};

function SimulatorRoot() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => SimulatorRoot);
