import { AppState } from 'react-native';

// iOS is 'inactive' under a system dialog or Control Center, where the app keeps running.
function isForegroundState(state) {
  return state !== 'background';
}

export function createAppStateAdapter() {
  return {
    subscribe(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        const isForeground = isForegroundState(state);
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
