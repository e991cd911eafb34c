import { getSetting } from './parameters';

const MINUS_SIGN = '−';

/** Rounds to `maxDecimals` and drops trailing zeros down to `minDecimals`. */
export function formatNumber(
  value,
  minDecimals = 0,
  maxDecimals = minDecimals,
) {
  const rounded = Number(value.toFixed(maxDecimals));
  const [, fraction = ''] = String(rounded).split('.');
  return rounded
    .toFixed(Math.max(minDecimals, fraction.length))
    .replace('-', MINUS_SIGN);
}

export function convertTemperature(temperatureC, tempUnit) {
  return tempUnit === 'F' ? (temperatureC * 9) / 5 + 32 : temperatureC;
}

export function formatTemperatureNumber(temperatureC, tempUnit) {
  return formatNumber(convertTemperature(temperatureC, tempUnit), 1);
}

export function formatTemperature(temperatureC, tempUnit) {
  return `${formatTemperatureNumber(temperatureC, tempUnit)} °${tempUnit}`;
}

export function formatSettingNumber(key, value, tempUnit = 'C') {
  const { unit, minDecimals, precision } = getSetting(key);
  const displayValue =
    unit === '°C' ? convertTemperature(value, tempUnit) : value;
  return formatNumber(displayValue, minDecimals, precision);
}

export function formatSetting(key, value, tempUnit = 'C') {
  const { unit } = getSetting(key);
  const displayUnit = unit === '°C' ? `°${tempUnit}` : unit;
  return `${formatSettingNumber(key, value, tempUnit)} ${displayUnit}`;
}

export function formatOptionalSetting(key, value, tempUnit) {
  return value === null ? '–' : formatSetting(key, value, tempUnit);
}

export function formatOnOff(isOn) {
  return isOn ? 'on' : 'off';
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
