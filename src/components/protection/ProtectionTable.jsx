import { formatCount } from '../../domain/formatValue';
import { GROUPS } from '../../domain/parameters';
import {
  listBoardOnlyKeys,
  listProtectionRows,
} from '../../domain/status/protectionRows';
import { Notice } from '../common/Notice';
import { RowPanel } from '../common/RowPanel';
import { SectionHeading } from '../common/SectionHeading';
import { SettingTable } from '../common/SettingTable';
import { ProtectionRow } from './ProtectionRow';

const PARAMETER_GROUPS = GROUPS.filter(({ id }) => id !== 'pack');

export function ProtectionTable({ deviceSettings, profile, onChangeProfile }) {
  const rows = listProtectionRows(deviceSettings, profile);
  const differenceCount = rows.filter(row => row.isDifferent).length;
  const boardOnlyKeys = listBoardOnlyKeys(deviceSettings);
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
      {boardOnlyKeys.length > 0 && (
        <>
          <SectionHeading title="Also on this board" />
          <SettingTable keys={boardOnlyKeys} values={deviceSettings.values} />
        </>
      )}
    </>
  );
}
