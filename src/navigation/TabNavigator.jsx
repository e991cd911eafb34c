import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomTabBar } from '../components/layout/BottomTabBar';
import { DeviceListScreen } from '../screens/Devices/DeviceListScreen';
import { ProfileLibraryScreen } from '../screens/Profiles/ProfileLibraryScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { DeviceSnapshotsScreen } from '../screens/Snapshots/DeviceSnapshotsScreen';
import { SnapshotListScreen } from '../screens/Snapshots/SnapshotListScreen';
import { TransferListScreen } from '../screens/Transfers/TransferListScreen';
import { createStack } from './createStack';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
  {
    name: 'Devices',
    icon: 'bluetooth',
    stack: createStack({ DeviceList: DeviceListScreen }),
  },
  {
    name: 'Profiles',
    icon: 'tune-variant',
    stack: createStack({ ProfileLibrary: ProfileLibraryScreen }),
  },
  {
    name: 'Snapshots',
    icon: 'camera-outline',
    stack: createStack({
      SnapshotList: SnapshotListScreen,
      DeviceSnapshots: DeviceSnapshotsScreen,
    }),
  },
  {
    name: 'Transfers',
    icon: 'history',
    stack: createStack({ TransferList: TransferListScreen }),
  },
  {
    name: 'Settings',
    icon: 'cog-outline',
    stack: createStack({ SettingsList: SettingsScreen, About: AboutScreen }),
  },
];

function renderTabBar(props) {
  return <BottomTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, icon, stack }) => (
        <Screen key={name} name={name} component={stack} options={{ icon }} />
      ))}
    </Navigator>
  );
}
