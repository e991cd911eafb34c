import { formatCount } from '../../domain/formatValue';
import { useLogSourceName } from '../../hooks/useTransferLogs';
import { formatDayAndTime } from '../../utils/formatDate';
import { CheckboxIcon } from '../common/CheckboxIcon';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Tag } from '../common/Tag';

const STYLES_BY_STATE = {
  success: { label: 'Success', tone: 'success', icon: 'check-bold' },
  failed: { label: 'Failed', tone: 'error', icon: 'close-thick' },
};
const RUNNING_STYLE = {
  label: 'Unfinished',
  tone: 'warning',
  icon: 'progress-upload',
};

/** With `isChecked` defined, the card is a checkbox. */
export function LogCard({ log, isChecked, onPress }) {
  const sourceName = useLogSourceName(log);
  const { label, tone, icon } = STYLES_BY_STATE[log.state] ?? RUNNING_STYLE;
  return (
    <ListCard
      leading={
        <IconTile
          icon={log.profileId === null ? 'backup-restore' : icon}
          tone={tone}
        />
      }
      title={log.device.name}
      tag={<Tag label={label} tone={tone} />}
      subtitle={`${sourceName}\n${formatDayAndTime(log.startedAt)} · ${formatCount(log.changedParams.length, 'change')}`}
      trailing={
        isChecked !== undefined && <CheckboxIcon isChecked={isChecked} />
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
