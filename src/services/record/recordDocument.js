import { lightColors as colors } from '../../config/colors';
import { formatCount } from '../../domain/formatValue';
import { countPacks } from '../../domain/transfer/transferLog';
import { renderLogSection } from './logSection';
import { markup } from './markup';
import {
  formatLogTime,
  getResultLabel,
  getSourceName,
  listDetailFields,
  renderFields,
  renderHeader,
  SIGNATURES,
} from './recordParts';
import { RECORD_STYLES } from './recordStyles';

function renderSummaryRow(log, index) {
  const isSuccess = log.state === 'success';
  const omittedCount = log.targetSettings.omittedKeys.length;
  return markup`
    <tr>
      <td>${index + 1}</td>
      <td><b>${log.device.name}</b><br>${log.device.serialNumber ?? log.deviceId}</td>
      <td>${getSourceName(log)}</td>
      <td>${formatLogTime(log)}</td>
      <td><b style="color: ${isSuccess ? colors.success : colors.error}">${getResultLabel(log)}</b><br>${omittedCount > 0 && `${omittedCount} not applied`}</td>
    </tr>`;
}

function renderSummarySection(logs, detailFields) {
  const packCount = countPacks(logs);
  const verifiedCount = logs.filter(log => log.state === 'success').length;
  const header = renderHeader({
    title: `Summary of ${formatCount(packCount, 'pack')}`,
    subtitle: formatLogTime(logs.at(-1)),
    verdict: `${verifiedCount} of ${logs.length} verified`,
    isSuccess: verifiedCount === logs.length,
  });
  return markup`
    <section>
      ${header}
      ${renderFields(detailFields)}
      <h2>Transfers in this record</h2>
      <table class="summary">
        <thead><tr><th>No.</th><th>Device</th><th>Profile</th><th>Time</th><th>Result</th></tr></thead>
        <tbody>${logs.map(renderSummaryRow)}</tbody>
      </table>
      ${SIGNATURES}
      <footer>Recorded with Cellwright · The following pages list every value of each transfer.</footer>
    </section>`;
}

/** The HTML of a commissioning record, from stored values alone. */
export function renderRecord(logs, recordDetails) {
  const detailFields = listDetailFields(recordDetails);
  const listOwnFields = log =>
    listDetailFields(log.recordDetails ?? {}, recordDetails).map(
      ([label, value]) => [`${label} of this transfer`, value],
    );
  const sections =
    logs.length === 1
      ? renderLogSection(
          logs[0],
          [...detailFields, ...listOwnFields(logs[0])],
          SIGNATURES,
        )
      : [
          renderSummarySection(logs, detailFields),
          ...logs.map(log => renderLogSection(log, listOwnFields(log))),
        ];
  return markup`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Commissioning record</title><style>${RECORD_STYLES}</style></head>
      <body>${sections}</body>
    </html>`.source;
}
