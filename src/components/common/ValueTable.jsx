import { RowPanel } from './RowPanel';
import { ValueRow } from './ValueRow';

/** A panel of `[label, value]` rows. */
export function ValueTable({ rows }) {
  return (
    <RowPanel>
      {rows.map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
    </RowPanel>
  );
}
