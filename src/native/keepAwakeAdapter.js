import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export function createKeepAwakeAdapter() {
  return { activate: activateKeepAwake, deactivate: deactivateKeepAwake };
}
