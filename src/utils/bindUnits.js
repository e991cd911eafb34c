/** Joins each number in `text` to its unit with a no-break space. */
export function bindUnits(text) {
  return text.replace(/(\d) (m?V|Ah?|ms|°[CF])\b/g, '$1\u00a0$2');
}
