export { createDalyBoard, DALY_SETTINGS_PASSCODE } from './daly/dalyBoard';
export { FAULT_TYPES } from './faultInjector';
export { createJbdBoard } from './jbd/jbdBoard';
export { createJkBoard, JK_SETTINGS_PASSCODE } from './jk/jkBoard';
export { createOtherDevice } from './otherDevice';
export { createPreviewBoards, JBD_MODULE_PASSWORD } from './previewBoards';
export { createSimulatedRadio } from './simulatedRadio';
