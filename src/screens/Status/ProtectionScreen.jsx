import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { PendingQuery } from '../../components/common/PendingQuery';
import { DetailPage } from '../../components/layout/DetailPage';
import { PageFooter } from '../../components/layout/PageFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProfilePicker } from '../../components/profiles/ProfilePicker';
import { ProtectionTable } from '../../components/protection/ProtectionTable';
import { ReconnectNotice } from '../../components/status/ReconnectNotice';
import { useDeviceSettings } from '../../hooks/useBoardData';
import { useConnection } from '../../hooks/useConnection';
import { useProfile } from '../../hooks/useProfiles';
import { useOpenTransfer } from '../../hooks/useTransfer';
import { getDeviceName } from '../../utils/formatDevice';

export function ProtectionScreen() {
  const { device, isConnected } = useConnection();
  const query = useDeviceSettings();
  const openTransfer = useOpenTransfer();
  const [profileId, setProfileId] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const profile = useProfile(profileId);
  const hasValues = isConnected && query.isSuccess && !query.isFetching;
  const openPicker = () => setIsPicking(true);

  function renderContent() {
    if (hasValues) {
      return (
        <ProtectionTable
          deviceSettings={query.data}
          profile={profile}
          onChangeProfile={openPicker}
        />
      );
    }
    if (!isConnected) {
      return <ReconnectNotice />;
    }
    return (
      <PendingQuery query={query} loadingText="Reading the protection values" />
    );
  }

  const footer = hasValues && (
    <PageFooter>
      {profile ? (
        <ActionButton
          icon="send"
          label="Transfer"
          onPress={() => openTransfer({ profileId })}
        />
      ) : (
        <ActionButton
          icon="compare-horizontal"
          label="Compare with a profile"
          onPress={openPicker}
        />
      )}
    </PageFooter>
  );

  return (
    <DetailPage
      title="Protection"
      subtitle={getDeviceName(device)}
      footer={footer}
    >
      <ScrollContent>{renderContent()}</ScrollContent>
      {isPicking && (
        <ProfilePicker
          onSelect={setProfileId}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </DetailPage>
  );
}
