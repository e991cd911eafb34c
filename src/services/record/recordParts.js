import { RECORD_FIELDS } from '../../domain/transfer/recordDetails';
import { formatTimeAtOffset } from '../../utils/formatDate';
import { markup } from './markup';

const WIDE_VALUE_LENGTH = 70;

export const SIGNATURES = markup`
  <div class="signatures"><div>Technician: date and signature</div><div>Customer: date and signature</div></div>`;

export function formatLogTime({ startedAt, finishedAt, utcOffsetMinutes }) {
  return formatTimeAtOffset(finishedAt ?? startedAt, utcOffsetMinutes);
}

export function getSourceName({ profileName }) {
  return profileName ?? 'Previous settings, restored';
}

export function getResultLabel({ state }) {
  return state === 'success' ? 'Verified' : 'Failed';
}

/** `[label, value]` for each filled field that differs from `printedDetails`. */
export function listDetailFields(details, printedDetails = {}) {
  return RECORD_FIELDS.filter(
    ({ key }) => details[key] && details[key] !== printedDetails[key],
  ).map(({ key, label }) => [label, details[key]]);
}

export function renderHeader({ title, subtitle, verdict, isSuccess }) {
  return markup`
    <header>
      <div><p class="overline">Commissioning record</p><h1 dir="auto">${title}</h1><p>${subtitle}</p></div>
      <div class="verdict ${!isSuccess && 'failed'}">${verdict}</div>
    </header>`;
}

export function renderFields(fields) {
  const items = fields.map(
    ([label, value]) =>
      markup`<div class="${value.length > WIDE_VALUE_LENGTH && 'wide'}"><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<dl>${items}</dl>`;
}
