import { GROUP_ICONS } from '../../config/groupIcons';
import { formatSetting } from '../../domain/formatValue';
import { useTempUnit } from '../../hooks/useSettings';
import { Caption } from '../common/Caption';
import { Tag } from '../common/Tag';
import { ThemedIcon } from '../common/ThemedIcon';
import { Typography } from '../common/Typography';
import { ValueRow } from '../common/ValueRow';

export function ProtectionRow({ row, group }) {
  const { key, fieldLabel, value, profileValue, isDifferent } = row;
  const tempUnit = useTempUnit();
  return (
    <ValueRow
      leading={
        <ThemedIcon
          icon={isDifferent ? 'not-equal-variant' : GROUP_ICONS[group.id]}
          color={isDifferent ? 'warning' : 'primary'}
        />
      }
      label={fieldLabel}
      caption={group.label}
    >
      {value === null ? (
        <Caption>Not on this board</Caption>
      ) : (
        <Typography variant="titleSmall">
          {formatSetting(key, value, tempUnit)}
        </Typography>
      )}
      {isDifferent && (
        <Tag
          tone="warning"
          label={`Profile: ${formatSetting(key, profileValue, tempUnit)}`}
        />
      )}
    </ValueRow>
  );
}
