import { formatCount, formatSetting } from '../../domain/formatValue';
import { getSetting, GROUPS } from '../../domain/parameters';
import {
  listBoardOnlyKeys,
  listProtectionRows,
} from '../../domain/status/protectionRows';
import { useTempUnit } from '../../hooks/useSettings';
import { Notice } from '../common/Notice';
import { RowPanel } from '../common/RowPanel';
import { SectionHeading } from '../common/SectionHeading';
import { ValueTable } from '../common/ValueTable';
import { ProtectionRow } from './ProtectionRow';

const PARAMETER_GROUPS = GROUPS.filter(({ id }) => id !== 'pack');

export function ProtectionTable({ deviceSettings, profile, onChangeProfile }) {
  const tempUnit = useTempUnit();
  const rows = listProtectionRows(deviceSettings, profile);
  const differenceCount = rows.filter(row => row.isDifferent).length;
  const boardOnlyRows = listBoardOnlyKeys(deviceSettings).map(key => [
    getSetting(key).label,
    formatSetting(key, deviceSettings.values[key], tempUnit),
  ]);
  return (
    <>
      {profile && (
        <Notice
          tone={differenceCount > 0 ? 'primary' : 'success'}
          icon="compare-horizontal"
          title={
            differenceCount > 0
              ? formatCount(differenceCount, 'value differs', 'values differ')
              : 'No value differs'
          }
          body={`Compared with ${profile.name}`}
          actions={[{ label: 'Change profile', onPress: onChangeProfile }]}
        />
      )}
      {PARAMETER_GROUPS.map(group => (
        <RowPanel key={group.id}>
          {rows
            .filter(row => row.group === group.id)
            .map(row => (
              <ProtectionRow key={row.key} row={row} group={group} />
            ))}
        </RowPanel>
      ))}
      {boardOnlyRows.length > 0 && (
        <>
          <SectionHeading title="Also on this board" />
          <ValueTable rows={boardOnlyRows} />
        </>
      )}
    </>
  );
}
