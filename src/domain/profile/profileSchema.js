import { mixed, object, string, ValidationError } from 'yup';
import { CHEMISTRY_NAMES } from '../chemistry';
import { compareValues, PARAMETER_KEYS } from '../parameters';
import { createTextSchema } from '../textSchema';
import { isAmbiguousNumberText, parseNumberText } from './numberText';
import {
  formatAllowedRange,
  formatFieldValue,
  getAllowedRange,
  getNumberField,
  MAX_NOTES_LENGTH,
} from './profileFields';
import { getNameKey, MAX_NAME_LENGTH } from './profileName';

const CHEMISTRY_MESSAGE = 'Must be LFP, NMC or LTO';

// [key that shows the error, relation, other key, name of the other key]
const ORDER_RULES = [
  ['cellOverVoltReleaseV', 'below', 'cellOverVoltV', 'over-voltage limit'],
  [
    'cellUnderVoltReleaseV',
    'below',
    'cellOverVoltReleaseV',
    'over-voltage release',
  ],
  ['cellUnderVoltReleaseV', 'above', 'cellUnderVoltV', 'under-voltage limit'],
  ['packUnderVoltV', 'below', 'packOverVoltV', 'pack over-voltage limit'],
  ['shortCircuitA', 'above', 'dischargeOverCurrentA', 'discharge limit'],
  ['chargeUnderTempC', 'below', 'chargeOverTempC', 'charge over-temperature'],
  [
    'dischargeUnderTempC',
    'below',
    'dischargeOverTempC',
    'discharge over-temperature',
  ],
];

function describeMalformedNumber(input, unit) {
  return typeof input === 'string' && isAmbiguousNumberText(input, unit)
    ? `${input.trim()} can be read two ways. Leave out the thousands separator, or use fewer decimals`
    : 'Must be a number';
}

function testRange(key, value, context) {
  const { precision } = getNumberField(key);
  if (precision === 0 && !Number.isInteger(value)) {
    return context.createError({ message: 'Must be a whole number' });
  }
  const profile = context.from.at(-1).value;
  const range = getAllowedRange(key, profile);
  const rounded = Number(value.toFixed(precision));
  if (range === null || (rounded >= range.min && rounded <= range.max)) {
    return true;
  }
  return context.createError({
    message: `Must be ${formatAllowedRange(key, range)}`,
  });
}

function testOrder(key, value, context) {
  for (const [ruleKey, relation, otherKey, otherName] of ORDER_RULES) {
    const otherValue = context.parent[otherKey];
    if (ruleKey !== key || !Number.isFinite(otherValue)) {
      continue;
    }
    const difference = compareValues(key, value, otherValue);
    if (relation === 'below' ? difference >= 0 : difference <= 0) {
      return context.createError({
        message: `Must be ${relation} the ${otherName}, ${formatFieldValue(otherKey, otherValue)}`,
      });
    }
  }
  return true;
}

function createNumberSchema(key) {
  const { unit } = getNumberField(key);
  return mixed(Number.isFinite)
    .transform(input =>
      typeof input === 'string' ? parseNumberText(input, unit) : input,
    )
    .typeError(({ originalValue }) =>
      describeMalformedNumber(originalValue, unit),
    )
    .required('A value is required')
    .test('range', (value, context) => testRange(key, value, context))
    .test('order', (value, context) => testOrder(key, value, context));
}

/**
 * Validates the editor's text, an imported file and a stored profile alike.
 * The context can hold `takenNameKeys`, a Set of the other profiles' name keys.
 */
export const profileSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH)
    .transform(name =>
      typeof name === 'string' ? name.replace(/[\t\r\n]+/g, ' ').trim() : name,
    )
    .required('A name is required')
    .test(
      'unique',
      'Another profile has this name',
      (name, { options }) =>
        !options.context?.takenNameKeys?.has(getNameKey(name)),
    ),
  chemistry: string()
    .typeError(CHEMISTRY_MESSAGE)
    .transform(name =>
      typeof name === 'string' ? name.trim().toUpperCase() : name,
    )
    .required(CHEMISTRY_MESSAGE)
    .oneOf(CHEMISTRY_NAMES, CHEMISTRY_MESSAGE),
  cellCount: createNumberSchema('cellCount'),
  capacityAh: createNumberSchema('capacityAh'),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  params: object(
    Object.fromEntries(
      PARAMETER_KEYS.map(key => [key, createNumberSchema(key)]),
    ),
  ),
});

/** Converts text to numbers without validating: blank is null, malformed NaN. */
export function castProfile(input) {
  return profileSchema.cast(input, { assert: false, stripUnknown: true });
}

/** Returns the first error message of each invalid field, by field key. */
export function validateProfile(profile) {
  try {
    profileSchema.validateSync(profile, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = {};
    for (const { path, message } of error.inner) {
      errors[path.replace('params.', '')] ??= message;
    }
    return errors;
  }
}
