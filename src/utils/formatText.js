import { formatCount } from '../domain/formatValue';

/** Joins the truthy `details` into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Joins each number in `text` to its unit with a no-break space. */
export function bindUnits(text) {
  return text.replace(/(\d) (m?V|Ah?|ms|°[CF])\b/g, '$1\u00a0$2');
}

export function formatErrorCount(errorCount) {
  return `${formatCount(errorCount, 'value needs', 'values need')} attention`;
}

/** Restoring the settings from before a restore undoes that restore. */
export function getRestoreLabel(log) {
  return log.targetSettings.isRestore
    ? 'Undo this restore'
    : 'Restore previous settings';
}
