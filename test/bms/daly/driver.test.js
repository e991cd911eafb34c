import { createDalyBoard } from '../../../dev/simulator';
import { injectFaultAt } from '../../support/boards';
import { installFakeClock } from '../../support/fakeClock';
import { connectLink } from '../../support/linkHarness';

const STATUS_REGISTER = 0x00;
const EXTENDED_STATUS_REGISTER = 0x3e;

installFakeClock();

test('reads the identity with the version in display order', async () => {
  const { call } = await connectLink(
    createDalyBoard({ serialNumber: 'DL0042' }),
  );

  expect(await call.readIdentity()).toEqual({
    model: 'H2.1_103R_30',
    firmwareVersion: '11_240918_K00T',
    serialNumber: 'DL0042',
  });
});

test('connects to a module that loses the first request', async () => {
  const board = createDalyBoard();
  injectFaultAt(board, STATUS_REGISTER, 'noReply');

  const { call } = await connectLink(board);

  expect((await call.readStatus()).socPct).toBe(82);
});

test('stops requesting an extended status that the board ignores', async () => {
  const { board, call } = await connectLink(createDalyBoard());
  injectFaultAt(board, EXTENDED_STATUS_REGISTER, 'noReply', 2);
  await call.readStatus();
  board.clearRequests();

  await call.readStatus();

  expect(board.requests).toMatchObject([{ register: STATUS_REGISTER }]);
});
