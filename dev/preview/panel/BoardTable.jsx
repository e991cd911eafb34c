import { JBD_MODULE_PASSWORD, JK_SETTINGS_PASSCODE } from '../../simulator';
import { BoardRow } from './BoardRow';

// Cell under-voltage, discharge over-temperature and discharge over-current.
const JBD = { alarmBits: [1, 6, 9] };
const JK = { alarmBits: [11, 15, 13] };
const DALY = { alarmBits: [3, 13, 19] };

const ROWS_BY_BOARD_KEY = {
  healthy: { ...JBD, description: 'JBD, healthy 16-cell LFP' },
  healthyB: { ...JBD, description: 'JBD, second healthy pack' },
  healthyC: { ...JBD, description: 'JBD, third healthy pack' },
  fifteenCells: { ...JBD, description: 'JBD, 15 cells, at rest' },
  weakCell: { ...JBD, description: 'JBD, weak cell 7, stepping load' },
  tripping: { ...JBD, description: 'JBD, trips 12 s after connecting' },
  jbdBlock: { ...JBD, description: 'JBD with 0xFA, charging' },
  jbdLocked: {
    ...JBD,
    description: 'JBD, 4 cells, password',
    passcode: JBD_MODULE_PASSWORD,
  },
  jk: {
    ...JK,
    description: 'JK, settings passcode',
    passcode: JK_SETTINGS_PASSCODE,
  },
  jk24: { ...JK, description: 'Older JK, read-only' },
  daly: { ...DALY, description: 'Daly, read-only' },
  jkBalancer: { description: 'JK balancer, unsupported' },
};

export function BoardTable({ boards }) {
  return (
    <section className="card">
      <table>
        <thead>
          <tr>
            <th scope="col">
              <h2>Boards in range</h2>
            </th>
            <th scope="col">Fault</th>
            <th scope="col">Connectable</th>
            <th scope="col">Alarms</th>
            <td />
          </tr>
        </thead>
        <tbody>
          {Object.entries(ROWS_BY_BOARD_KEY).map(([key, row]) => (
            <BoardRow key={key} board={boards[key]} {...row} />
          ))}
        </tbody>
      </table>
      <small>
        Also in range: {boards.headphones.name} headphones and a{' '}
        {boards.watch.name} watch.
      </small>
    </section>
  );
}
