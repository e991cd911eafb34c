import { CodedError, ErrorCode, serializeError } from '../../src/domain/errors';
import { describeError, getErrorText } from '../../src/utils/errorMessages';

const UNEXPECTED_TEXT = getErrorText({ code: ErrorCode.UNEXPECTED });
const DETAILS = {
  description: 'a balancer',
  mismatches: [
    { key: 'balanceStartV', expected: 3.88, actual: 4.1 },
    { key: 'chargeUnderTempC', expected: 0, actual: null },
  ],
};

test.each(
  Object.values(ErrorCode).filter(code => code !== ErrorCode.UNEXPECTED),
)('%s has a text of its own', code => {
  const error = serializeError(new CodedError(code, 'Technical', DETAILS));

  expect(getErrorText(error)).not.toMatch(
    new RegExp(`${UNEXPECTED_TEXT}|undefined|Technical`),
  );
});

test.each([
  ['an error without a code', serializeError(new TypeError('x is null'))],
  ['an unknown code', { code: 'FROM_A_NEWER_VERSION' }],
])('%s has the general text', (_, error) => {
  expect(getErrorText(error)).toBe(UNEXPECTED_TEXT);
});

test.each([ErrorCode.READ_BACK_MISMATCH, ErrorCode.SETTINGS_CHANGED])(
  '%s names each parameter and both values',
  code => {
    expect(describeError({ code, details: DETAILS }, 'F').body).toBe(
      'Balance start is 4.100 V instead of 3.880 V.\nCharge under-temperature is missing instead of 32 °F.',
    );
  },
);

test('an unsupported device is described', () => {
  expect(
    getErrorText({ code: ErrorCode.UNSUPPORTED_DEVICE, details: DETAILS }),
  ).toContain('This is a balancer.');
});
