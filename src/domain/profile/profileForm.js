import { PARAMETER_KEYS } from '../parameters';
import { createNumberText } from './numberText';
import { getNumberField } from './profileFields';

export function createFieldText(key, value) {
  const { unit, minDecimals } = getNumberField(key);
  return createNumberText(value, unit, minDecimals);
}

/** The editable fields of `profile`, with each number as text. */
export function createFormValues({
  name,
  chemistry,
  cellCount,
  capacityAh,
  notes,
  params,
}) {
  return {
    name,
    chemistry,
    cellCount: createFieldText('cellCount', cellCount),
    capacityAh: createFieldText('capacityAh', capacityAh),
    notes,
    params: Object.fromEntries(
      PARAMETER_KEYS.map(key => [key, createFieldText(key, params[key])]),
    ),
  };
}
