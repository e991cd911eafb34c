import { listCounterRows } from '../../../src/domain/status/protectionCounters';

test('lists the counters above zero, the highest first', () => {
  expect(
    listCounterRows({ shortCircuit: 0, restart: 5, cellUnderVoltage: 14 }),
  ).toEqual([
    ['Cell under-voltage', 14],
    ['Restarts', 5],
  ]);
});
