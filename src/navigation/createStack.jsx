import { createNativeStackNavigator } from '@react-navigation/native-stack';

/** A native stack of `screensByName`, starting at the first. Pages draw their own header. */
export function createStack(screensByName) {
  const { Navigator, Screen } = createNativeStackNavigator();
  return function Stack() {
    return (
      <Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screensByName).map(([name, component]) => (
          <Screen key={name} name={name} component={component} />
        ))}
      </Navigator>
    );
  };
}
