import { Platform } from 'react-native';
import { formatSetting } from '../../domain/formatValue';
import {
  formatAllowedRange,
  getAllowedRange,
  getFieldValue,
} from '../../domain/profile/profileFields';
import { useTempUnit } from '../../hooks/useSettings';
import { joinDetails } from '../../utils/formatText';
import { FormField } from '../common/FormField';
import { useEditor } from './EditorProvider';

// The iOS number pads have no minus key, and Android's decimal pad is unsigned.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function getKeyboardType({ unit, precision }) {
  if (unit === '°C') {
    return SIGNED_KEYBOARD;
  }
  return precision === 0 ? 'number-pad' : 'decimal-pad';
}

function createHint(field, { draft, hasError, tempUnit }) {
  const range = getAllowedRange(field.key, draft);
  const value = getFieldValue(draft, field);
  const showsFahrenheit =
    field.unit === '°C' && tempUnit === 'F' && Number.isFinite(value);
  const parts = [
    value === null && !hasError && 'Required',
    range ? formatAllowedRange(field.key, range) : 'depends on the cell count',
    showsFahrenheit && `now ${formatSetting(field.key, value, tempUnit)}`,
  ];
  const hint = joinDetails(parts);
  return hint[0].toUpperCase() + hint.slice(1);
}

export function NumberField({ field }) {
  const { form } = useEditor();
  const tempUnit = useTempUnit();
  const error = form.getVisibleError(field.key);
  return (
    <FormField
      control={form.control}
      name={field.path}
      label={field.fieldLabel}
      accessibilityLabel={field.label}
      unit={field.unit}
      error={error}
      warning={form.warnings[field.key]}
      hint={createHint(field, {
        draft: form.draft,
        hasError: Boolean(error),
        tempUnit,
      })}
      keyboardType={getKeyboardType(field)}
      autoCorrect={false}
    />
  );
}
