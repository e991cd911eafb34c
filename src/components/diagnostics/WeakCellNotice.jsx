import { findWeakCell, MIN_STEP_A } from '../../domain/diagnostics/weakCell';
import { formatNumber } from '../../domain/formatValue';
import { useReadingHistory } from '../../hooks/useReadings';
import { Notice } from '../common/Notice';

const MESSAGES_BY_VERDICT = {
  outlier: ({ cellNumber, dropMv, otherDropMv, stepA }) => ({
    tone: 'warning',
    title: `Cell ${cellNumber} drops most under load`,
    body: `${dropMv} mV on a step of ${formatNumber(stepA)} A, against ${formatNumber(otherDropMv)} mV for the others. Check its connections.`,
  }),
  uniform: ({ dropMv, otherDropMv, stepA }) => ({
    tone: 'success',
    title: 'No cell stands out under load',
    body: `On a step of ${formatNumber(stepA)} A, the largest drop was ${dropMv} mV, against ${formatNumber(otherDropMv)} mV for the others.`,
  }),
  stepTooSmall: ({ stepA }) => ({
    title: 'The weak-cell check needs a larger load',
    body: `A step of ${formatNumber(stepA)} A moved the cells too little to compare them. Switch a larger load on or off.`,
  }),
  noStep: () => ({
    title: 'To find a weak cell, switch a load',
    body: `Turn a steady load of ${MIN_STEP_A} A or more on or off, and hold it for 15 seconds.`,
  }),
  singleCell: () => ({
    title: 'No weak-cell check for one cell',
    body: 'The check compares the cells of a pack with each other.',
  }),
};

export function WeakCellNotice() {
  const result = findWeakCell(useReadingHistory());
  return <Notice {...MESSAGES_BY_VERDICT[result.verdict](result)} />;
}
