import { useDeviceName } from '../../hooks/useDevices';
import { useProfile } from '../../hooks/useProfiles';
import { Notice } from '../common/Notice';

/** Says where the values of a new or freshly read profile come from. */
export function OriginNotice({ profileId }) {
  const profile = useProfile(profileId);
  const deviceName = useDeviceName(profile?.sourceDeviceId);
  if (!profile) {
    return (
      <Notice
        title="These are starting values"
        body="Check them against the cell datasheet, and enter the ratings of your cells, BMS and cables."
      />
    );
  }
  const isUneditedDeviceCopy =
    profile.sourceDeviceId && profile.updatedAt === profile.createdAt;
  return isUneditedDeviceCopy ? (
    <Notice
      title={`Read from ${deviceName}`}
      body={`The chemistry, ${profile.chemistry}, is inferred from the over-voltage limit. Check it against the cells’ label.`}
    />
  ) : null;
}
