import { FAULT_TYPES } from '../../dev/simulator';
import { getExpectedRegisters } from '../support/writableFamilies';
import { runFaultAtEveryRequest } from './faultScenario';

// The errors that a fault causes when it hits once, and the retry as well.
const ERROR_CODES = {
  noReply: [[], ['RESPONSE_TIMEOUT']],
  lostReply: [[], ['RESPONSE_TIMEOUT']],
  lateReply: [[], ['RESPONSE_TIMEOUT']],
  corruptFrame: [[], ['RESPONSE_TIMEOUT']],
  refusal: [['REQUEST_REJECTED'], ['REQUEST_REJECTED']],
  notStored: [['READ_BACK_MISMATCH'], ['READ_BACK_MISMATCH']],
  disconnect: [['CONNECTION_LOST'], ['CONNECTION_LOST']],
  appKilled: [['APP_TERMINATED'], ['APP_TERMINATED']],
};

function listFaults(errorCodesByType) {
  return [...FAULT_TYPES, 'appKilled'].flatMap(type =>
    errorCodesByType[type].map((errorCodes, index) => ({
      type,
      count: index + 1,
      errorCodes,
    })),
  );
}

/** Returns an array that holds the outcomes once the tests of the block run. */
function collectOutcomes(family, fault, recoverySteps) {
  const outcomes = [];
  beforeAll(async () => {
    jest.useFakeTimers();
    outcomes.push(
      ...(await runFaultAtEveryRequest(family, fault, recoverySteps)),
    );
    jest.useRealTimers();
  });
  return outcomes;
}

/** A failure's diff shows the index of each outcome that differs. */
function expectEach(outcomes, expected) {
  expect(outcomes).toMatchObject(
    outcomes.map(({ requestIndex }) => ({ requestIndex, ...expected })),
  );
}

function createVerifiedState(registers) {
  return { log: { state: 'success' }, registers, savedRegisters: registers };
}

function defineFaultTests(family, fault) {
  const { original, transferred } = getExpectedRegisters(family);
  const outcomes = collectOutcomes(family, fault, ['resend', 'restore']);

  test('reports success only if the registers match the plan', () => {
    expectEach(
      outcomes.filter(outcome => outcome.fault.reportedState === 'success'),
      { fault: createVerifiedState(transferred) },
    );
  });

  test('stores every other transfer as failed and finished', () => {
    expectEach(
      outcomes.filter(outcome => outcome.fault.reportedState !== 'success'),
      { fault: { log: { state: 'failed', finishedAt: expect.any(String) } } },
    );
  });

  test(`causes the errors [${fault.errorCodes}]`, () => {
    const errorCodes = outcomes.map(outcome => outcome.fault.log.error);

    expect(new Set(errorCodes.filter(Boolean))).toEqual(
      new Set(fault.errorCodes),
    );
  });

  test('leaves each register at its original or its planned value', () => {
    const listAllowedValues = register => [
      original[register],
      transferred[register],
      ...(family.intermediateRegisters?.[register] ?? []),
    ];

    const unplannedValues = outcomes.flatMap(outcome =>
      [outcome.fault.registers, outcome.fault.savedRegisters]
        .flatMap(Object.entries)
        .filter(([register, raw]) => !listAllowedValues(register).includes(raw))
        .map(entry => [outcome.requestIndex, ...entry]),
    );

    expect(unplannedValues).toEqual([]);
  });

  test('fails without the partial-settings notice only if nothing changed', () => {
    expectEach(
      outcomes.filter(
        outcome => outcome.fault.log.error && !outcome.fault.hasPartialNotice,
      ),
      { fault: { registers: original, savedRegisters: original } },
    );
  });

  test('reaches the registers of a fault-free transfer on a re-send', () => {
    expectEach(outcomes, { resend: createVerifiedState(transferred) });
  });

  test('returns to the original registers on a restore after that', () => {
    expectEach(outcomes, { restore: createVerifiedState(original) });
  });

  if (family.hasFactoryMode) {
    test('leaves factory mode after each step', () => {
      const state = { isInFactoryMode: false };

      expectEach(outcomes, { fault: state, resend: state, restore: state });
    });
  }
}

/** Each family has its own test file, so that Jest runs them in parallel. */
export function defineFaultMatrix(family, errorCodeOverrides) {
  const faults = listFaults({ ...ERROR_CODES, ...errorCodeOverrides });
  const failingFaults = faults.filter(
    ({ count, errorCodes }) => count === 1 && errorCodes.length > 0,
  );

  describe.each(faults)('$type × $count at every request', fault =>
    defineFaultTests(family, fault),
  );

  describe.each(failingFaults)(
    '$type at every request, without a re-send',
    fault => {
      const { original } = getExpectedRegisters(family);
      const outcomes = collectOutcomes(family, fault, ['restore']);

      test('returns to the original registers on a restore', () => {
        expectEach(outcomes, { restore: createVerifiedState(original) });
      });
    },
  );
}
