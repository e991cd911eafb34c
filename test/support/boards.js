import { createJbdBoard } from '../../dev/simulator';
import { buildCellVoltages } from './buildStatus';

export const JbdRegister = {
  ENTER_FACTORY_MODE: 0x00,
  EXIT_FACTORY_MODE: 0x01,
  BASIC_INFO: 0x03,
  CELL_VOLTAGES: 0x04,
  PASSWORD: 0x06,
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

export function countJbdPolls(board) {
  return board.requests.filter(
    ({ register }) => register === JbdRegister.CELL_VOLTAGES,
  ).length;
}

export function listWriteRequests(board) {
  return board.requests.filter(({ kind }) => kind === 'write');
}

/** Injects a fault at the next request for `register`, for `count` requests. */
export function injectFaultAt(board, register, type, count = 1) {
  const unsubscribe = board.onRequest(request => {
    if (request.register === register) {
      unsubscribe();
      board.scheduleFault({ type, requestIndex: -1, count });
    }
  });
}

/** Passes each transmission of the board to `intercept(bytes, notify)`. */
export function interceptReplies({ peripheral }, intercept) {
  const { notify } = peripheral;
  peripheral.notify = bytes => intercept(bytes, notify);
}
