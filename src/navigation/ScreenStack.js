import { DiagnosticsScreen } from '../screens/Diagnostics/DiagnosticsScreen';
import { ImportScreen } from '../screens/Profiles/ImportScreen';
import { ProfileEditorScreen } from '../screens/Profiles/ProfileEditorScreen';
import { DeviceSnapshotsScreen } from '../screens/Snapshots/DeviceSnapshotsScreen';
import { SnapshotDetailScreen } from '../screens/Snapshots/SnapshotDetailScreen';
import { LiveStatusScreen } from '../screens/Status/LiveStatusScreen';
import { ProtectionScreen } from '../screens/Status/ProtectionScreen';
import { RecordScreen } from '../screens/Transfers/RecordScreen';
import { TransferDetailScreen } from '../screens/Transfers/TransferDetailScreen';
import { TransferScreen } from '../screens/Transfers/TransferScreen';
import { createStack } from './createStack';
import { TabNavigator } from './TabNavigator';

/** The tabs, and the screens that cover the tab bar. */
export const ScreenStack = createStack({
  Tabs: TabNavigator,
  LiveStatus: LiveStatusScreen,
  Protection: ProtectionScreen,
  Diagnostics: DiagnosticsScreen,
  DeviceSnapshots: DeviceSnapshotsScreen,
  SnapshotDetail: SnapshotDetailScreen,
  ProfileEditor: ProfileEditorScreen,
  Import: ImportScreen,
  Transfer: TransferScreen,
  TransferDetail: TransferDetailScreen,
  Record: RecordScreen,
});
