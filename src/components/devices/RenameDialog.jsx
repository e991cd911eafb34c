import { createTextSchema } from '../../domain/textSchema';
import { useRenameDevice } from '../../hooks/useDevices';
import { TextPromptDialog } from '../common/TextPromptDialog';

const NICKNAME_SCHEMA = createTextSchema(60).trim();

export function RenameDialog({ device, onClose }) {
  const renameDevice = useRenameDevice();

  async function saveNickname(nickname) {
    await renameDevice(device.id, nickname);
    onClose();
  }

  return (
    <TextPromptDialog
      title="Rename device"
      body="The nickname stays on this phone. The BMS keeps its own name."
      label="Nickname"
      hint="Leave empty to use the BMS’s name"
      schema={NICKNAME_SCHEMA}
      initialText={device.nickname ?? ''}
      submitLabel="Save"
      onSubmit={saveNickname}
      onCancel={onClose}
    />
  );
}
