import { CHEMISTRIES } from '../chemistry';
import { compareValues } from '../parameters';
import { formatFieldValue } from './profileFields';

/** Returns a message for each value that is allowed but risky, by field key. */
export function getProfileWarnings({ chemistry, params }) {
  const { recommendedMaxV, minChargeTempC } = CHEMISTRIES[chemistry];
  const warnings = {};
  if (
    compareValues('cellOverVoltV', params.cellOverVoltV, recommendedMaxV) > 0
  ) {
    warnings.cellOverVoltV = `Above ${formatFieldValue('cellOverVoltV', recommendedMaxV)}, ${chemistry} cells can be overcharged`;
  }
  if (
    compareValues('chargeUnderTempC', params.chargeUnderTempC, minChargeTempC) <
    0
  ) {
    warnings.chargeUnderTempC = `Charging below ${formatFieldValue('chargeUnderTempC', minChargeTempC)} damages ${chemistry} cells`;
  }
  return warnings;
}
