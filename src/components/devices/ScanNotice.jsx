import { ErrorCode } from '../../domain/errors';
import { describeError } from '../../utils/errorMessages';
import { Notice } from '../common/Notice';
import { StateMessage } from '../common/StateMessage';

/** Says why the list has no scan results, and what to do about it. */
export function ScanNotice({ scan, hasResults, hasKnownDevices }) {
  const { radioErrorCode: code, error, phase } = scan;
  if (code) {
    const actions =
      code === ErrorCode.PERMISSION_DENIED
        ? [
            {
              label: 'Open settings',
              icon: 'open-in-new',
              onPress: scan.openSystemSettings,
            },
          ]
        : [];
    return (
      <Notice
        tone="warning"
        icon="bluetooth-off"
        {...describeError({ code })}
        actions={actions}
      />
    );
  }
  if (error) {
    return <Notice tone="warning" {...describeError(error)} />;
  }
  if (phase === 'finished' && !hasResults) {
    return (
      <StateMessage
        icon="battery-unknown"
        body="No devices found. Power on the BMS and keep within range."
      />
    );
  }
  if (phase === 'idle' && !hasKnownDevices) {
    return (
      <StateMessage
        icon="car-battery"
        title="Connect your first battery"
        body="Power on the BMS, close other BMS apps and tap Scan. Everything stays on this phone."
      />
    );
  }
  return null;
}
