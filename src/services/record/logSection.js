import { lightColors as colors } from '../../config/colors';
import { formatCount, formatOptionalSetting } from '../../domain/formatValue';
import { compareValues, getSetting } from '../../domain/parameters';
import { listLogRows } from '../../domain/transfer/transferLog';
import {
  describeLogError,
  PARTIAL_SETTINGS_MESSAGE,
} from '../../utils/errorMessages';
import { listIdentityFields } from '../../utils/formatDevice';
import { OUTCOME_STYLES } from '../../utils/logOutcomes';
import { formatLabels } from '../../utils/planMessages';
import { markup } from './markup';
import { renderReadings } from './readingsSection';
import {
  formatLogTime,
  getResultLabel,
  getSourceName,
  renderFields,
  renderHeader,
} from './recordParts';

function describeResult(log) {
  if (log.state === 'success') {
    const changeCount = log.changedParams.length;
    const summary =
      changeCount > 0
        ? `${formatCount(changeCount, 'value was', 'values were')} written`
        : 'The device already matched';
    return `${summary}. Every applied value was read back from the device and verified.`;
  }
  const { title, body } = describeLogError(log);
  const consequence = log.mayBePartial
    ? PARTIAL_SETTINGS_MESSAGE.title
    : 'Nothing was written';
  return `${title}. ${body}\n${consequence}.`;
}

function renderStatement(tone, text) {
  return markup`<p class="statement" style="color: ${colors[tone]}; background: ${colors[`${tone}Container`]}">${text}</p>`;
}

function isAtDeviceStep({ key, requested, target }) {
  return target !== null && compareValues(key, requested, target) !== 0;
}

function renderRow(row) {
  const { key, before, requested, readBack, outcome } = row;
  const { label, color } = OUTCOME_STYLES[outcome];
  return markup`
    <tr>
      <td>${getSetting(key).label}${isAtDeviceStep(row) && ' (set to a step of the device)'}</td>
      <td>${formatOptionalSetting(key, before)}</td>
      <td>${formatOptionalSetting(key, requested)}</td>
      <td><b>${formatOptionalSetting(key, readBack)}</b></td>
      <td style="color: ${colors[color]}">${label}</td>
    </tr>`;
}

/** One transfer. A record of a single log passes its signatures here. */
export function renderLogSection(log, detailFields, signatures = null) {
  const { device, deviceId, targetSettings } = log;
  const { chemistry, cellCount, omittedKeys } = targetSettings;
  const isSuccess = log.state === 'success';
  const deviceFields = [
    [
      'Profile',
      `${getSourceName(log)} · ${chemistry}, ${formatCount(cellCount, 'cell')}`,
    ],
    ...listIdentityFields({ ...device, id: deviceId }),
  ];
  return markup`
    <section>
      ${renderHeader({ title: device.name, subtitle: formatLogTime(log), verdict: getResultLabel(log), isSuccess })}
      ${renderFields([...deviceFields, ...detailFields])}
      ${renderStatement(isSuccess ? 'success' : 'error', describeResult(log))}
      ${omittedKeys.length > 0 && renderStatement('warning', `Not supported by this board and left out: ${formatLabels(omittedKeys)}.`)}
      <h2>Protection settings</h2>
      <table>
        <thead><tr><th>Parameter</th><th>Before</th><th>Requested</th><th>Read back</th><th>Result</th></tr></thead>
        <tbody>${listLogRows(log).map(renderRow)}</tbody>
      </table>
      ${renderReadings(log.statusAfter)}
      ${signatures}
      <footer>Recorded with Cellwright · Log ${log.id}</footer>
    </section>`;
}
