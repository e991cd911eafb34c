import { CodedError, ErrorCode } from '../../domain/errors';
import { MAX_CELL_COUNT } from '../../domain/parameters';
import { createDeviceSettings } from '../deviceSettings';
import { createUnwritableKeyError } from '../linkErrors';
import { createReadingCache } from '../readingCache';
import { RESPONSE_TIMEOUT_MS } from '../requestQueue';
import { DEVICE_INFO_REQUEST, createCommands } from './commands';
import {
  Variant,
  decodeIdentity,
  decodeSettingsPasscode,
  decodeVariantMarker,
  selectVariant,
} from './deviceInfoCodec';
import { ORDER_RULES, decodeSettings } from './settingsCodec';
import { decodeStatus } from './statusCodec';

function createDriver(channel, { identity, passcode, promptForPasscode }) {
  const variant = selectVariant(identity);
  const commands = createCommands(channel);
  const statusCache = createReadingCache();
  let statusFrameCount = 0;
  let hasVariantConflict = false;
  let isUnlocked = passcode === '';
  let latestSettings = null;

  function crossCheckVariant(bytes) {
    hasVariantConflict ||= decodeVariantMarker(bytes) !== variant;
  }

  function isWritable() {
    return variant === Variant.JK02_32S && !hasVariantConflict;
  }

  function receiveFrame(frame) {
    commands.pauseAfterFrame(frame);
    if (frame.type !== 'status') {
      return;
    }
    statusFrameCount += 1;
    const status = decodeStatus(frame.bytes, variant);
    if (status) {
      crossCheckVariant(frame.bytes);
      statusCache.put(status);
    }
  }

  /** Resolves null if the stream has stopped. */
  async function waitForStatus() {
    const initialFrameCount = statusFrameCount;
    const status = await channel.waitForValue(
      statusCache.take,
      RESPONSE_TIMEOUT_MS,
    );
    if (!status && statusFrameCount > initialFrameCount) {
      throw new CodedError(
        ErrorCode.INVALID_FRAME,
        'JK status frames have an implausible SOC or pack voltage',
      );
    }
    return status;
  }

  // Each request sounds the buzzer, so none is sent while status is pushed.
  async function readStatus() {
    let status = await waitForStatus();
    if (!status) {
      await commands.restartStream();
      status = await waitForStatus();
    }
    if (!status) {
      throw new CodedError(
        ErrorCode.RESPONSE_TIMEOUT,
        'The JK status stream did not restart',
      );
    }
    // A board without sense leads reports no cells, and its alarm must be seen.
    return status.cellVoltagesV.length > 0
      ? status
      : { ...status, cellVoltagesV: Array(latestSettings.cellCount).fill(0) };
  }

  async function readParams() {
    const bytes = await commands.readSettingsFrame();
    const settings = decodeSettings(bytes);
    if (settings.cellCount < 1 || settings.cellCount > MAX_CELL_COUNT) {
      throw new CodedError(
        ErrorCode.INVALID_FRAME,
        `JK settings have an implausible cellCount of ${settings.cellCount}`,
      );
    }
    crossCheckVariant(bytes);
    latestSettings = settings;
    return createDeviceSettings({
      ...settings,
      ranges: isWritable() ? settings.ranges : {},
      orderRules: ORDER_RULES,
      isWritable: isWritable(),
    });
  }

  async function beginWrite() {
    if (!isUnlocked) {
      await promptForPasscode('settings', text => text === passcode);
      isUnlocked = true;
    }
  }

  async function writeParam(key, value) {
    // The board also acknowledges a register that its firmware lacks.
    if (!latestSettings.ranges[key]) {
      throw createUnwritableKeyError(key);
    }
    await commands.writeSetting(key, value);
  }

  channel.setFrameListener(receiveFrame);
  return {
    isWritable,
    readStatus,
    readIdentity: () => identity,
    readParams,
    readValues: async () => (await readParams()).values,
    beginWrite,
    writeParam,
  };
}

export async function probeJk(channel, { timeoutMs, promptForPasscode }) {
  const reply = await channel.trySend({ ...DEVICE_INFO_REQUEST, timeoutMs });
  if (!reply) {
    return null;
  }
  const driver = createDriver(channel, {
    identity: decodeIdentity(reply.bytes),
    passcode: decodeSettingsPasscode(reply.bytes),
    promptForPasscode,
  });
  // The first settings request starts the status stream and checks the variant.
  await driver.readParams();
  return driver;
}
