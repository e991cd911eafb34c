import { listCounterRows } from '../../domain/status/protectionCounters';
import { SectionHeading } from '../common/SectionHeading';
import { ValueTable } from '../common/ValueTable';

export function CounterTable({ counters, detail }) {
  const rows = listCounterRows(counters);
  const hasZeroCounters = rows.length < Object.keys(counters).length;
  const zeroRow = [rows.length > 0 ? 'All others' : 'All counters', 0];
  return (
    <>
      <SectionHeading title="Protection counters" detail={detail} />
      <ValueTable rows={hasZeroCounters ? [...rows, zeroRow] : rows} />
    </>
  );
}
