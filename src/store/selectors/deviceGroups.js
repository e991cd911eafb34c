import { createSelector } from '@reduxjs/toolkit';
import { max } from 'd3-array';
import {
  selectCurrentDevice,
  selectIsConnected,
} from '../slices/connectionSlice';
import { selectKnownDevices } from '../slices/devicesSlice';

/** Splits scan results and known devices into the groups of the device list. */
export const selectDeviceGroups = createSelector(
  [
    state => state.scan.results,
    selectKnownDevices,
    state => (selectIsConnected(state) ? selectCurrentDevice(state) : null),
  ],
  (results, knownDevices, connectedDevice) => {
    const knownDevicesById = new Map(
      knownDevices.map(device => [device.id, device]),
    );
    const inRange = results
      .filter(({ id }) => id !== connectedDevice?.id)
      .map(result => {
        const known = knownDevicesById.get(result.id);
        return known
          ? {
              ...known,
              ...result,
              name: result.name ?? known.name,
              maker: known.maker,
              lastSeenAt: max([known.lastSeenAt, result.lastSeenAt]),
              isKnown: true,
            }
          : result;
      });
    const listedIds = new Set([
      connectedDevice?.id,
      ...inRange.map(({ id }) => id),
    ]);
    return {
      connected: connectedDevice ? [connectedDevice] : [],
      nearby: inRange.filter(({ maker }) => maker !== null),
      unrecognized: inRange.filter(({ maker }) => maker === null),
      previous: knownDevices.filter(({ id }) => !listedIds.has(id)),
    };
  },
);
