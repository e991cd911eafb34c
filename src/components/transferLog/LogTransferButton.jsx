import { useConnectionAttempt } from '../../hooks/useConnectionAttempt';
import { useOpenTransfer } from '../../hooks/useTransfer';
import { ActionButton } from '../common/ActionButton';
import { ConnectionDialog } from '../devices/ConnectionDialog';

/** Connects to the device of `log`, then opens Transfer for `request`. */
export function LogTransferButton({ log, request, icon, label }) {
  const openTransfer = useOpenTransfer();
  const attempt = useConnectionAttempt(() => openTransfer(request));
  const device = {
    id: log.deviceId,
    maker: log.device.maker,
    nickname: log.device.name,
  };
  return (
    <>
      <ActionButton
        variant="outlined"
        icon={icon}
        label={label}
        onPress={() => attempt.connect(device)}
      />
      <ConnectionDialog attempt={attempt} />
    </>
  );
}
