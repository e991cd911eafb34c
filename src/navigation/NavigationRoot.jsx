import { NavigationContainer } from '@react-navigation/native';
import { PasscodeDialog } from '../components/devices/PasscodeDialog';
import { FatalErrorView } from '../components/layout/FatalErrorView';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { ScreenStack } from './ScreenStack';

export function NavigationRoot({ theme }) {
  const { isReady, error, retryStart } = useAppLifecycle();
  if (error) {
    return <FatalErrorView error={error} onRetry={retryStart} />;
  }
  if (!isReady) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer theme={theme}>
      <ScreenStack />
      <PasscodeDialog />
    </NavigationContainer>
  );
}
