import { useFreshness } from '../../hooks/useReadings';
import { formatAge } from '../../utils/formatDate';
import { formatShortId, getDeviceName } from '../../utils/formatDevice';
import { joinDetails } from '../../utils/formatText';
import { IconAction } from '../common/IconAction';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Tag } from '../common/Tag';
import { SignalStrength } from './SignalStrength';

function renderTag({ isVerified, isKnown }) {
  if (isVerified) {
    return <Tag label="Verified" tone="success" />;
  }
  return isKnown && <Tag label="Known" />;
}

export function DeviceCard({
  device,
  isConnected,
  isVerified,
  nowMs,
  onPress,
  onRename,
}) {
  const { id, maker, rssi, lastSeenAt, isKnown } = device;
  const name = getDeviceName(device);
  const linkState = useFreshness() === 'stale' ? 'not replying' : 'live';
  const details = [
    maker,
    formatShortId(id),
    isConnected ? linkState : formatAge(lastSeenAt, nowMs),
  ];
  return (
    <ListCard
      leading={
        <IconTile
          icon={maker ? 'car-battery' : 'bluetooth'}
          tone={isConnected || isVerified ? 'success' : 'primary'}
        />
      }
      title={name}
      tag={renderTag({ isVerified, isKnown })}
      subtitle={joinDetails(details)}
      trailing={Number.isFinite(rssi) && <SignalStrength rssi={rssi} />}
      action={
        onRename && (
          <IconAction
            icon="pencil-outline"
            label={`Rename ${name}`}
            color="secondaryText"
            onPress={onRename}
          />
        )
      }
      onPress={onPress}
    />
  );
}
