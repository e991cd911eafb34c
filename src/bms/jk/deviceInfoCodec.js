import { decodeLabel, decodeText } from '../bytes';
import { createUnsupportedError } from '../linkErrors';

export const Variant = { JK02_24S: 'JK02_24S', JK02_32S: 'JK02_32S' };

const MODEL = { offset: 6, length: 16 };
const SOFTWARE_VERSION = { offset: 30, length: 8 };
const SERIAL_NUMBER = { offset: 86, length: 16 };
const SETTINGS_PASSCODE = { offset: 118, length: 16 };

const BALANCER_MODEL = /\dS$/;
const FIRST_32S_MAJOR_VERSION = 11;
const VARIANT_MARKER_OFFSET = 287;

function sliceField(bytes, { offset, length }) {
  return bytes.subarray(offset, offset + length);
}

export function decodeIdentity(bytes) {
  return {
    model: decodeLabel(sliceField(bytes, MODEL)),
    firmwareVersion: decodeLabel(sliceField(bytes, SOFTWARE_VERSION)),
    serialNumber: decodeLabel(sliceField(bytes, SERIAL_NUMBER)),
  };
}

/** The board sends its passcode in clear text and leaves the check to the app. */
export function decodeSettingsPasscode(bytes) {
  return decodeText(sliceField(bytes, SETTINGS_PASSCODE));
}

export function selectVariant({ model, firmwareVersion }) {
  if (BALANCER_MODEL.test(model)) {
    throw createUnsupportedError('a JK balancer without protection settings');
  }
  const majorVersion = parseInt(firmwareVersion, 10);
  if (Number.isNaN(majorVersion)) {
    throw createUnsupportedError('a JK board with an unknown firmware version');
  }
  return majorVersion >= FIRST_32S_MAJOR_VERSION
    ? Variant.JK02_32S
    : Variant.JK02_24S;
}

/** The variant that a status or settings frame indicates, as a cross-check. */
export function decodeVariantMarker(bytes) {
  return bytes[VARIANT_MARKER_OFFSET] === 0
    ? Variant.JK02_24S
    : Variant.JK02_32S;
}
