import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { continueBatch, finishBatch } from '../store/slices/batchSlice';
import { disconnectDevice } from '../store/slices/connectionSlice';
import { selectProfile } from '../store/slices/profilesSlice';
import { startScan } from '../store/slices/scanSlice';

export function useBatch() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { profileId, verifiedLogIdsByDevice } = useSelector(
    state => state.batch,
  );

  async function startNextPack(log) {
    dispatch(continueBatch(log));
    navigation.popTo('Tabs', { screen: 'Devices' });
    await dispatch(disconnectDevice());
    dispatch(startScan());
  }

  return {
    profile: useSelector(state => selectProfile(state, profileId)),
    logIds: Object.values(verifiedLogIdsByDevice),
    isVerified: deviceId => deviceId in verifiedLogIdsByDevice,
    startNextPack,
    finishBatch: () => dispatch(finishBatch()),
  };
}
