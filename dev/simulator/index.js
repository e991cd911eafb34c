export { FAULT_TYPES } from './faultInjector';
export { createJbdBoard } from './jbd/jbdBoard';
export { createOtherDevice } from './otherDevice';
export { createSimulatedRadio } from './simulatedRadio';
