import { mixed, object, string, ValidationError } from 'yup';
import { CHEMISTRY_NAMES } from '../chemistry';
import { compareValues, PARAMETER_KEYS } from '../parameters';
import { createTextSchema } from '../textSchema';
import { isAmbiguousNumberText, parseNumberText } from './numberText';
import {
  formatAllowedRange,
  formatFieldValue,
  getAllowedRange,
  getFieldValue,
  getNumberField,
  MAX_NOTES_LENGTH,
  NUMBER_FIELDS,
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

function findRangeError({ key, precision }, value, profile) {
  if (precision === 0 && !Number.isInteger(value)) {
    return 'Must be a whole number';
  }
  const range = getAllowedRange(key, profile);
  const rounded = Math.round(value * 10 ** precision) / 10 ** precision;
  return range && (rounded < range.min || rounded > range.max)
    ? `Must be ${formatAllowedRange(key, range)}`
    : null;
}

function findOrderError({ key }, value, { params }) {
  for (const [ruleKey, relation, otherKey, otherName] of ORDER_RULES) {
    if (ruleKey !== key || !Number.isFinite(params[otherKey])) {
      continue;
    }
    const difference = compareValues(key, value, params[otherKey]);
    const isOrdered = relation === 'below' ? difference < 0 : difference > 0;
    if (!isOrdered) {
      return `Must be ${relation} the ${otherName}, ${formatFieldValue(otherKey, params[otherKey])}`;
    }
  }
  return null;
}

/** Runs on the whole cast profile, since a range depends on other fields. */
function testRangesAndOrder(profile, { createError }) {
  const errors = NUMBER_FIELDS.flatMap(field => {
    const value = getFieldValue(profile, field);
    const message =
      Number.isFinite(value) &&
      (findRangeError(field, value, profile) ??
        findOrderError(field, value, profile));
    return message ? [createError({ path: field.path, message })] : [];
  });
  return errors.length === 0 || new ValidationError(errors);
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
    .required('A value is required');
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
}).test('rangesAndOrder', testRangesAndOrder);

/** Converts text to numbers without validating: blank is null, malformed NaN. */
export function castProfile(input) {
  return profileSchema.cast(input, { assert: false, stripUnknown: true });
}

/** Returns the first error message of each invalid field, by field key. */
export function validateProfile(profile, context) {
  try {
    profileSchema.validateSync(profile, { abortEarly: false, context });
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
