import { createJbdBoard } from '../../../dev/simulator';

export const JbdRegister = {
  CHARGE_OVER_TEMPERATURE_RELEASE: 0x19,
  CELL_OVER_VOLTAGE: 0x24,
};

export const JbdAlarmBit = { CELL_UNDER_VOLTAGE: 1, UNASSIGNED: 15 };

export function createSecondBoard() {
  return createJbdBoard({ id: 'A4:C1:38:5E:34:7B', name: 'JBD-SP16S020-B' });
}

/** The readings of 16 cells at 3.3 V, with cell 7 at `voltageV`. */
export function createCellVoltagesV(voltageV) {
  return Array(16).fill(3.3).with(6, voltageV);
}

/** Sets the fault `faultType` once `board` has stored one parameter. */
export function failAfterFirstWrite(board, faultType) {
  const unsubscribe = board.onParameterWrite(() => {
    unsubscribe();
    board.setFault(faultType);
  });
}
