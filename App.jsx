import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import { RenderErrorBoundary } from './src/components/layout/RenderErrorBoundary';
import { THEMES } from './src/config/theme';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { createServices } from './src/services/createServices';
import { createStore } from './src/store/createStore';

/** `adapters` is described in docs/interfaces.md. */
export function App({ adapters }) {
  const [store] = useState(() => createStore(createServices(adapters)));
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <PaperProvider theme={theme.paper}>
          <RenderErrorBoundary>
            <NavigationRoot theme={theme.navigation} />
          </RenderErrorBoundary>
        </PaperProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
