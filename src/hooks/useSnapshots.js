import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useSnapshotQuery } from '../store/queries/snapshotQueries';
import { shareSnapshot } from '../store/thunks/shareThunks';
import {
  deleteSnapshot,
  saveSnapshot,
  saveSnapshotNote,
} from '../store/thunks/snapshotThunks';
import { useAction } from './useAction';
import { useDeviceName } from './useDevices';

export function useSaveSnapshot(deviceId) {
  const navigation = useNavigation();
  const [runAction] = useAction();
  return async () => {
    const { isSuccess } = await runAction(saveSnapshot(), 'Snapshot saved');
    if (isSuccess) {
      navigation.navigate('DeviceSnapshots', { deviceId });
    }
  };
}

export function useSnapshot(id) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [runAction] = useAction();
  const query = useSnapshotQuery(id);
  const snapshot = query.data;
  const deviceName = useDeviceName(snapshot?.deviceId);

  async function deleteAndClose() {
    const { isSuccess } = await runAction(
      deleteSnapshot(id),
      'Snapshot deleted',
    );
    if (isSuccess) {
      navigation.goBack();
    }
  }

  return {
    query,
    snapshot,
    deviceName,
    saveNote: note => dispatch(saveSnapshotNote({ id, note })).unwrap(),
    shareAs: format =>
      runAction(shareSnapshot({ deviceName, snapshot, format })),
    deleteAndClose,
  };
}
