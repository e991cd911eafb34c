import { sort } from 'd3-array';
import { formatCount, formatSetting } from '../../domain/formatValue';
import { compareValues } from '../../domain/parameters';
import { TRANSFER_KEYS } from '../../domain/transfer/dependentSettings';
import { useTempUnit } from '../../hooks/useSettings';
import { RowPanel } from '../common/RowPanel';
import { SectionHeading } from '../common/SectionHeading';
import { ChangeRow } from './ChangeRow';

function explainValue({ key, newValue }, requestedValues, tempUnit) {
  if (!(key in requestedValues)) {
    return key.endsWith('DelayMs')
      ? 'Follows the protection delay'
      : 'Moves with its limit';
  }
  const difference = compareValues(key, newValue, requestedValues[key]);
  const side = difference < 0 ? 'below' : 'above';
  return difference === 0
    ? null
    : `Device step ${side} ${formatSetting(key, requestedValues[key], tempUnit)}`;
}

/** The diff, in the order of the editor. */
export function ChangeList({ plan, requestedValues }) {
  const tempUnit = useTempUnit();
  const changes = sort(plan.changes, ({ key }) => TRANSFER_KEYS.indexOf(key));
  return (
    <>
      <SectionHeading
        title={formatCount(changes.length, 'change')}
        detail={formatCount(
          plan.matchingKeys.length,
          'already matches',
          'already match',
        )}
      />
      <RowPanel>
        {changes.map(change => (
          <ChangeRow
            key={change.key}
            change={change}
            caption={explainValue(change, requestedValues, tempUnit)}
          />
        ))}
      </RowPanel>
    </>
  );
}
