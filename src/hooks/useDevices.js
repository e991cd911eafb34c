import { useDispatch, useSelector } from 'react-redux';
import { selectDeviceGroups } from '../store/selectors/deviceGroups';
import { selectKnownDevice, updateDevice } from '../store/slices/devicesSlice';
import { getDeviceName } from '../utils/formatDevice';

export function useDeviceGroups() {
  return useSelector(selectDeviceGroups);
}

export function useDeviceName(deviceId) {
  return useSelector(state =>
    getDeviceName(selectKnownDevice(state, deviceId)),
  );
}

export function useRenameDevice() {
  const dispatch = useDispatch();
  return (id, nickname) =>
    dispatch(
      updateDevice({ id, changes: { nickname: nickname || null } }),
    ).unwrap();
}
