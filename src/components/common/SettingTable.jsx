import { formatSetting } from '../../domain/formatValue';
import { getSetting } from '../../domain/parameters';
import { useTempUnit } from '../../hooks/useSettings';
import { ValueTable } from './ValueTable';

export function SettingTable({ keys, values }) {
  const tempUnit = useTempUnit();
  return (
    <ValueTable
      rows={keys.map(key => [
        getSetting(key).label,
        formatSetting(key, values[key], tempUnit),
      ])}
    />
  );
}
