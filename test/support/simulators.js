import {
  JK_SETTINGS_PASSCODE,
  createDalyBoard,
  createJbdBoard,
  createJkBoard,
} from '../../dev/simulator';
import { connectLink } from './linkHarness';

const FACTORIES = {
  JBD: createJbdBoard,
  JK: createJkBoard,
  Daly: createDalyBoard,
};
export const PACK = {
  cellVoltagesV: [3.3, 3.301, 3.299, 3.3],
  temperaturesC: [0, -7],
};

/** The boards that the contract tests run against. */
export const SIMULATORS = [
  ['JBD per-register', 'JBD', true, {}],
  ['JBD without a chip type', 'JBD', true, { answersChipType: false }],
  ['JBD 0xFA', 'JBD', true, { generation: 'block' }],
  [
    'JBD on FFF0 with ×10 units',
    'JBD',
    true,
    { serviceUuid: 'fff0', hasUnitFlag: true },
  ],
  ['JK02_32S', 'JK', true, { hasDuplicateUuids: true }],
  ['JK02_24S', 'JK', false, { variant: 'JK02_24S' }],
  ['Daly', 'Daly', false, {}],
  ['Daly on FF00', 'Daly', false, { serviceUuid: 'ff00' }],
].map(([name, maker, isWritable, options]) => {
  const createBoard = () => FACTORIES[maker]({ ...options, pack: PACK });
  const setUpLink = () =>
    connectLink(createBoard(), { passcodes: [JK_SETTINGS_PASSCODE] });
  return { name, maker, isWritable, createBoard, setUpLink };
});
