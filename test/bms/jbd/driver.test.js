import { createJbdBoard } from '../../../dev/simulator';
import { encodeReply } from '../../../dev/simulator/jbd/jbdFrames';
import {
  injectFaultAt,
  interceptReplies,
  listWriteRequests,
} from '../../support/boards';
import { installFakeClock } from '../../support/fakeClock';
import { connectLink, createLinkHarness } from '../../support/linkHarness';

installFakeClock();

async function readSettings(board) {
  const { call } = await connectLink(board);
  return call.readParams();
}

function createBoardWithout(register, status = 0x80) {
  const board = createJbdBoard();
  interceptReplies(board, (bytes, notify) =>
    notify(bytes[1] === register ? encodeReply(register, { status }) : bytes),
  );
  return board;
}

test('connects to a sleeping board that ignores the first request', async () => {
  const { connect } = createLinkHarness(createJbdBoard({ isAsleep: true }));

  expect(await connect({ maker: 'JBD' })).toEqual({
    maker: 'JBD',
    isWritable: true,
  });
});

test('reports no model if the board refuses the read', async () => {
  const { call } = await connectLink(createBoardWithout(0x05));

  expect(await call.readIdentity()).toEqual({
    model: null,
    firmwareVersion: '2.5',
    serialNumber: null,
  });
});

test('reports no counters if the board keeps none', async () => {
  const { call } = await connectLink(createBoardWithout(0xaa));

  expect(await call.readCounters()).toBeNull();
});

describe.each(['register', 'block'])('%s generation', generation => {
  test.each([
    ['AB-12', 7, 'AB-12'],
    ['', 7, '7'],
    ['', 0, null],
  ])(
    'barcode %p and serial register %i give serialNumber %p',
    async (barcode, word, expected) => {
      const board = createJbdBoard({
        generation,
        barcode,
        registers: { 0x16: word },
      });

      expect((await readSettings(board)).serialNumber).toBe(expected);
    },
  );

  test('reads the four voltage delays separately', async () => {
    const board = createJbdBoard({
      generation,
      registers: { 0x3c: 0x0102, 0x3d: 0x0304 },
    });

    expect((await readSettings(board)).values).toMatchObject({
      packUnderVoltDelayMs: 1000,
      packOverVoltDelayMs: 2000,
      cellUnderVoltDelayMs: 3000,
      protectionDelayMs: 4000,
    });
  });

  test('writes one delay without changing the other in its register', async () => {
    const { board, writeValues } = await connectLink(
      createJbdBoard({ generation }),
    );

    await writeValues({ protectionDelayMs: 5000 });

    expect(board.getRegisters()[0x3d]).toBe(0x0205);
  });
});

describe('per-register board', () => {
  test.each([0x80, 0x82])(
    'omits a key whose register answers status %i',
    async status => {
      const { values, ranges } = await readSettings(
        createBoardWithout(0x2b, status),
      );

      expect({ ...values, ...ranges }).not.toHaveProperty('balanceDeltaMv');
    },
  );

  test('keeps a key whose register is refused only once', async () => {
    const board = createJbdBoard();
    injectFaultAt(board, 0x19, 'refusal');

    expect((await readSettings(board)).values.chargeOverTempReleaseC).toBe(60);
  });

  test('does not write a register that the board lacks', async () => {
    const { writeValues } = await connectLink(createBoardWithout(0x2b));

    await expect(writeValues({ balanceDeltaMv: 15 })).rejects.toMatchObject({
      code: 'WRITE_NOT_ALLOWED',
    });
  });

  test.each([
    ['is unreadable', () => createBoardWithout(0x2d)],
    [
      'contradicts the status',
      () => createJbdBoard({ hasUnitFlag: true, registers: { 0x2d: 6 } }),
    ],
  ])('omits currents if the unit flag %s', async (_, createBoard) => {
    const { values } = await readSettings(createBoard());

    expect(Object.keys(values).filter(key => key.endsWith('A'))).toEqual([]);
  });

  test('writes only the short-circuit code bits, into a fresh word', async () => {
    const { board, call, writeValues } = await connectLink(createJbdBoard());
    await call.readParams();
    board.setRegister(0x38, 0x9d21);

    await writeValues({ shortCircuitA: 670 });

    expect(board.getRegisters()[0x38]).toBe(0x9921);
  });
});

describe('0xFA board', () => {
  const createBoard = options =>
    createJbdBoard({ generation: 'block', ...options });

  test('reads settings without factory mode', async () => {
    const board = createBoard();

    await readSettings(board);

    expect(listWriteRequests(board)).toEqual([]);
  });

  test.each([
    [1, 500],
    [4, undefined],
  ])(
    'chip type %i has a shortCircuitA of %p without a range',
    async (chipType, expected) => {
      const { values, ranges } = await readSettings(createBoard({ chipType }));

      expect([values.shortCircuitA, ranges.shortCircuitA]).toEqual([
        expected,
        undefined,
      ]);
    },
  );

  test('omits only the unsupported index of a refused block', async () => {
    const { balanceDeltaMv, ...expected } = (await readSettings(createBoard()))
      .values;
    const board = createBoard();
    interceptReplies(board, (bytes, notify) => {
      const [firstIndex, wordCount] = bytes.slice(5);
      const isRefused =
        bytes[1] === 0xfa && firstIndex <= 27 && firstIndex + wordCount > 27;
      notify(isRefused ? encodeReply(0xfa, { status: 0x82 }) : bytes);
    });

    expect(balanceDeltaMv).toBe(30);
    expect((await readSettings(board)).values).toEqual(expected);
  });

  test('is detected again after its chip type request went unanswered', async () => {
    const { board, call } = await connectLink(createBoard());
    board.scheduleFault({ type: 'noReply', count: 2 });
    await expect(call.readParams()).rejects.toMatchObject({
      code: 'REQUEST_REJECTED',
    });

    expect((await call.readParams()).values.cellOverVoltV).toBe(3.75);
  });
});

describe('board that replies with 0xA5 in place of the register', () => {
  // With these options, basic info and cell voltages both have 32 bytes.
  const OPTIONS = {
    generation: 'block',
    pack: { cellVoltagesV: Array(16).fill(3.344), temperaturesC: [] },
  };

  function setUpLink() {
    const board = createJbdBoard(OPTIONS);
    interceptReplies(board, (bytes, notify) => {
      const notifyReply = () => notify(bytes.with(1, 0xa5));
      notifyReply();
      setTimeout(notifyReply, 30);
    });
    return connectLink(board);
  }

  test('does not confuse repeated status replies of equal length', async () => {
    const { call } = await setUpLink();

    const statuses = [await call.readStatus(), await call.readStatus()];

    expect(statuses).toMatchObject(
      Array(2).fill({ socPct: 82, ...OPTIONS.pack }),
    );
  });

  test('refuses to read settings', async () => {
    const { call } = await setUpLink();

    await expect(call.readParams()).rejects.toMatchObject({
      code: 'UNSUPPORTED_DEVICE',
    });
  });
});
