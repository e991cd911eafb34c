import { createJbdBoard } from '../../../dev/simulator';
import { buildCellVoltages } from '../buildStatus';

export const JbdRegister = {
  EXIT_FACTORY_MODE: 0x01,
  CELL_VOLTAGES: 0x04,
  CHARGE_OVER_TEMPERATURE_RELEASE: 0x19,
  CELL_OVER_VOLTAGE: 0x24,
};

const JBD_CELL_UNDER_VOLTAGE_BIT = 1;

export function createSecondBoard() {
  return createJbdBoard({ id: 'A4:C1:38:5E:34:7B', name: 'JBD-SP16S020-B' });
}

/** Takes cell 7 of a JBD board to 2.48 V with its alarm, or back to normal. */
export function setCellUnderVoltage(board, isActive) {
  board.pack.update({
    cellVoltagesV: buildCellVoltages(isActive ? { 7: 2.48 } : {}),
  });
  board.setAlarmBits(isActive ? [JBD_CELL_UNDER_VOLTAGE_BIT] : []);
}

export function listWriteFrames(board) {
  return board.requests.filter(({ kind }) => kind === 'write');
}

export function countJbdPolls(board) {
  return board.requests.filter(
    ({ register }) => register === JbdRegister.CELL_VOLTAGES,
  ).length;
}
