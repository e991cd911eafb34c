/** The word and the colour token for each outcome of `listLogRows`. */
export const OUTCOME_STYLES = {
  changed: { label: 'Changed', color: 'success' },
  unchanged: { label: 'Unchanged', color: 'secondaryText' },
  mismatch: { label: 'Mismatch', color: 'error' },
  unverified: { label: 'Not verified', color: 'warning' },
  omitted: { label: 'Not applied', color: 'warning' },
};
