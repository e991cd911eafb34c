import { useState } from 'react';
import { ErrorCode } from '../../../src/domain/errors';
import { Select } from './Select';
import { Switch } from './Switch';

const PERMISSION_OPTIONS = [
  ['granted', 'Granted'],
  ['undetermined', 'Not asked yet'],
  ['denied', 'Denied'],
];
const SCAN_ERROR_OPTIONS = [
  [null, 'None'],
  [ErrorCode.LOCATION_OFF, 'Location off'],
  [ErrorCode.SCAN_THROTTLED, 'Throttled'],
];

export function PhoneControls({ adapters }) {
  const { appState, ble, database, files, permissions, settingsStorage } =
    adapters;
  const [isForeground, setIsForeground] = useState(true);

  function changeForeground(nextIsForeground) {
    setIsForeground(nextIsForeground);
    appState.setForeground(nextIsForeground);
  }

  // On a phone the user leaves the app to change a permission, and returns.
  function changePermission(status) {
    appState.setForeground(false);
    permissions.setStatus(status);
    appState.setForeground(isForeground);
  }

  function changeWriteFailure(isFailing) {
    [database, settingsStorage, files].forEach(adapter =>
      adapter.setWriteFailure(isFailing),
    );
  }

  return (
    <section className="card">
      <h2>Phone</h2>
      <div className="controls">
        <Switch
          label="Bluetooth"
          isInitiallyOn
          onChange={isOn => ble.setRadioState(isOn ? 'on' : 'off')}
        />
        <Switch
          label="App in foreground"
          isInitiallyOn
          onChange={changeForeground}
        />
        <Switch label="Storage writes fail" onChange={changeWriteFailure} />
      </div>
      <div className="controls">
        <Select
          label="Permission"
          options={PERMISSION_OPTIONS}
          onChange={changePermission}
        />
        <Select
          label="Scan error"
          options={SCAN_ERROR_OPTIONS}
          onChange={ble.setScanErrorCode}
        />
      </div>
    </section>
  );
}
