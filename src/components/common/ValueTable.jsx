import { memo } from 'react';
import { RowPanel } from './RowPanel';
import { ValueRow } from './ValueRow';

const MemoizedValueRow = memo(ValueRow);

/** A panel of `[label, value]` rows. */
export function ValueTable({ rows }) {
  return (
    <RowPanel>
      {rows.map(([label, value]) => (
        <MemoizedValueRow key={label} label={label} value={value} />
      ))}
    </RowPanel>
  );
}
