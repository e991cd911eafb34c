import { decodeAlarmBits } from '../../src/bms/alarmBits';
import { ALARM_WORDS } from '../../src/bms/daly/alarms';
import {
  Block,
  FRAME_FORMATS,
  VARIANT_REQUESTS,
  createReadRequest,
} from '../../src/bms/daly/frameCodec';
import * as registerCodec from '../../src/bms/daly/registerCodec';
import {
  expectExchange,
  expectFields,
  expectStatus,
  parseCapture,
} from './assertions';

function checkStatus(data, expected) {
  const alarms = expected.alarmWords?.flatMap((word, index) =>
    decodeAlarmBits(word, ALARM_WORDS[index][1], 16 * index),
  );
  expectStatus(registerCodec.decodeStatus(data), {
    ...expected,
    ...(alarms && { alarms }),
  });
}

function checkSettings(data, expected) {
  const { values, ...settings } = registerCodec.decodeSettings(data);
  expectFields({ ...settings, ...values }, expected);
  expect(registerCodec.isBalancer(data)).toBe(
    expected.chargeOverCurrentA === 0 && expected.dischargeOverCurrentA === 0,
  );
}

function checkVersions(data, expected) {
  const { model, firmwareVersion } = registerCodec.decodeVersions(data);
  expectFields({ hardwareVersion: model, firmwareVersion }, expected);
}

function checkSerialNumber(data, expected) {
  expectFields(
    { serialNumber: registerCodec.decodeSerialNumber(data) },
    expected,
  );
}

const CHECKS = {
  status: [Block.STATUS, checkStatus],
  settings: [Block.SETTINGS, checkSettings],
  deviceInfo: [Block.VERSIONS, checkVersions],
  serialNumber: [Block.SERIAL_NUMBER, checkSerialNumber],
};

function checkBlock({ kind, request, expected }, replies) {
  const [block, checkData] = CHECKS[kind];
  // Other clients read a longer block from the same first register.
  const reply = replies.find(createReadRequest(block).isReply) ?? replies[0];
  const registerCount = reply.data.length / 2;
  expect(registerCount).toBeGreaterThanOrEqual(block.registerCount);
  expectExchange(
    createReadRequest({ ...block, registerCount }),
    request,
    reply,
  );
  checkData(reply.data, expected);
}

function checkOtherVariant({ variant, request }, [frame]) {
  const variantRequest = VARIANT_REQUESTS.find(({ description }) =>
    description.includes(variant),
  );
  expectExchange(variantRequest, request, frame);
}

export function checkDalyCapture(capture) {
  const { kind, variant, validFrames } = capture;
  const frames = parseCapture(FRAME_FORMATS, capture);
  const replies = frames.filter(({ type }) => type === 'read');
  if (validFrames) {
    // The app never writes to a Daly board, so it ignores write echoes.
    expect(replies.map(({ data }) => `read:${data.length}`)).toEqual(
      validFrames.filter(name => name.startsWith('read:')),
    );
  }
  if (variant === 'D2' && kind in CHECKS) {
    checkBlock(capture, replies);
  } else if (kind === 'status') {
    checkOtherVariant(capture, frames);
  }
}
