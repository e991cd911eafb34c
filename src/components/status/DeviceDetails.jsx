import { useState } from 'react';
import { useOpenTransfer } from '../../hooks/useTransfer';
import { listIdentityFields } from '../../utils/formatDevice';
import { ActionButton } from '../common/ActionButton';
import { SectionHeading } from '../common/SectionHeading';
import { ValueTable } from '../common/ValueTable';
import { RenameDialog } from '../devices/RenameDialog';
import { ProfilePicker } from '../profiles/ProfilePicker';

export function DeviceDetails({ device }) {
  const openTransfer = useOpenTransfer();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SectionHeading title="Device" />
      <ValueTable rows={listIdentityFields(device)} />
      <ActionButton
        icon="send"
        label="Transfer a profile"
        onPress={() => setIsPicking(true)}
      />
      <ActionButton
        variant="text"
        icon="pencil-outline"
        label="Rename device"
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameDialog device={device} onClose={() => setIsRenaming(false)} />
      )}
      {isPicking && (
        <ProfilePicker
          onSelect={profileId => openTransfer({ profileId })}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
