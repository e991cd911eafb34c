import { FAULT_TYPES } from '../../simulator';
import { Select } from './Select';
import { Switch } from './Switch';

const FAULT_LABELS = {
  noReply: 'No reply',
  lostReply: 'Reply lost',
  lateReply: 'Reply late',
  refusal: 'Refuses writes',
  notStored: 'Discards writes',
  corruptFrame: 'Corrupt frames',
  disconnect: 'Drops on request',
};
const FAULT_OPTIONS = [
  [null, 'None'],
  ...FAULT_TYPES.map(type => [type, FAULT_LABELS[type]]),
];

export function BoardRow({ board, description, passcode, alarmBits }) {
  const { name } = board;
  return (
    <tr>
      <th scope="row">
        {name}
        <small>
          {description} {passcode && <code>{passcode}</code>}
        </small>
      </th>
      <td>
        <Select
          label={`Fault of ${name}`}
          isLabelHidden
          options={FAULT_OPTIONS}
          onChange={board.setFault}
        />
      </td>
      <td>
        <Switch
          label={`${name} is connectable`}
          isLabelHidden
          isInitiallyOn
          onChange={board.setConnectable}
        />
      </td>
      <td>
        {alarmBits && (
          <Switch
            label={`Alarms of ${name}`}
            isLabelHidden
            onChange={isOn => board.setAlarmBits(isOn ? alarmBits : [])}
          />
        )}
      </td>
      <td>
        <button aria-label={`Drop link to ${name}`} onClick={board.dropLink}>
          Drop link
        </button>
      </td>
    </tr>
  );
}
