import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === null || value === false ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes every value, except for the results of this tag.
 * The HTML is the result's `source`.
 */
export function markup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
