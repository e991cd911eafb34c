import { decodeAlarmBits } from '../../src/bms/alarmBits';
import { appendByteSum } from '../../src/bms/bytes';
import {
  DEVICE_INFO_REQUEST,
  SETTINGS_REQUEST,
} from '../../src/bms/jk/commands';
import {
  Variant,
  decodeIdentity,
  decodeVariantMarker,
  selectVariant,
} from '../../src/bms/jk/deviceInfoCodec';
import { FRAME_FORMATS, encodeCommand } from '../../src/bms/jk/frameCodec';
import {
  ORDER_RULES,
  decodeSettings,
  encodeWrite,
} from '../../src/bms/jk/settingsCodec';
import { ALARM_KEYS_BY_BIT, decodeStatus } from '../../src/bms/jk/statusCodec';
import { getSetting } from '../../src/domain/parameters';
import { formatHex, parseHex } from '../support/frames';
import {
  expectExchange,
  expectFields,
  expectStatus,
  parseCapture,
} from './assertions';
import { expectTemplateAccepted } from './templateCheck';

const VALUE_LENGTH_OFFSET = 5;
const USED_FRAME_TYPES = ['deviceInfo', 'settings', 'status', 'ack'];

/** The maker's app pads commands with random bytes; this app pads with zeros. */
function clearPadding(requestHex) {
  if (!requestHex) {
    return null;
  }
  const body = parseHex(requestHex).slice(0, -1);
  const paddingOffset = VALUE_LENGTH_OFFSET + 1 + body[VALUE_LENGTH_OFFSET];
  return formatHex(appendByteSum(body.fill(0, paddingOffset)));
}

function checkDeviceInfo({ request, variant, expected }, frame) {
  const identity = decodeIdentity(frame.bytes);
  expectExchange(DEVICE_INFO_REQUEST, request, frame);
  expectFields(identity, expected);
  if (variant in Variant) {
    expect(selectVariant(identity)).toBe(variant);
  } else {
    expect(() => selectVariant(identity)).toThrow('Unsupported device');
  }
}

function checkStatus({ variant, expected }, { bytes }) {
  if (!(variant in Variant)) {
    Object.values(Variant).forEach(name =>
      expect(decodeStatus(bytes, name)).toBeNull(),
    );
    return;
  }
  const alarms = expected.alarmBits?.flatMap(bitIndex =>
    decodeAlarmBits(2 ** bitIndex, ALARM_KEYS_BY_BIT),
  );
  expect(decodeVariantMarker(bytes)).toBe(variant);
  expectStatus(decodeStatus(bytes, variant), {
    ...expected,
    ...(alarms && { alarms }),
  });
}

function checkSettings({ request, variant, expected }, frame) {
  expectExchange(SETTINGS_REQUEST, request, frame);
  if (!(variant in Variant)) {
    return;
  }
  const settings = decodeSettings(frame.bytes);
  expect(decodeVariantMarker(frame.bytes)).toBe(variant);
  expectFields({ ...settings, ...settings.values }, expected);
  if (variant === Variant.JK02_32S) {
    expectTemplateAccepted({ ...settings, orderRules: ORDER_RULES });
  }
}

function checkWrite({ request, expected }, ack) {
  const { register, rawValue, valueLength, ackStatus } = expected;
  if (ackStatus !== undefined) {
    expect(ack.isAccepted).toBe(ackStatus === 1);
  }
  const key = Object.keys(expected).find(getSetting);
  if (request && key) {
    expect(formatHex(encodeWrite(key, expected[key]))).toBe(request);
  } else if (request) {
    // The app does not write this register, so only the framing is compared.
    const valueBytes = Buffer.alloc(4);
    valueBytes.writeInt32LE(rawValue);
    expect(
      formatHex(encodeCommand(register, valueBytes.subarray(0, valueLength))),
    ).toBe(request);
  }
}

const CHECKS = {
  deviceInfo: checkDeviceInfo,
  status: checkStatus,
  settings: checkSettings,
  write: checkWrite,
};

export function checkJkCapture(capture) {
  const { kind, request, validFrames } = capture;
  const frames = parseCapture(FRAME_FORMATS, capture);
  const isUsedType = type => USED_FRAME_TYPES.includes(type);
  if (validFrames) {
    expect(frames.map(({ type }) => type).filter(isUsedType)).toEqual(
      validFrames.filter(isUsedType),
    );
  }
  const frameType = kind === 'write' ? 'ack' : kind;
  CHECKS[kind]?.(
    { ...capture, request: clearPadding(request) },
    frames.find(({ type }) => type === frameType),
  );
}
