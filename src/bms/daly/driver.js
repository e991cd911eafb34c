import { CodedError, ErrorCode } from '../../domain/errors';
import { createDeviceSettings } from '../deviceSettings';
import { createUnsupportedError } from '../linkErrors';
import { createReadingCache } from '../readingCache';
import { PROBE_TIMEOUT_MS } from '../requestQueue';
import { Block, VARIANT_REQUESTS, createReadRequest } from './frameCodec';
import {
  decodeMosfetTemperature,
  decodeSerialNumber,
  decodeSettings,
  decodeStatus,
  decodeVersions,
  isBalancer,
} from './registerCodec';

function getReplyData(request, reply) {
  if (reply.type === 'exception') {
    throw new CodedError(
      ErrorCode.REQUEST_REJECTED,
      `${request.name} returned exception ${reply.code}`,
    );
  }
  return reply.data;
}

async function readBlock(channel, block) {
  const request = createReadRequest(block);
  return getReplyData(request, await channel.send(request));
}

/** Resolves null if the board refuses or ignores the block. */
async function readOptionalBlock(channel, block) {
  const request = { ...createReadRequest(block), timeoutMs: PROBE_TIMEOUT_MS };
  return (await channel.trySend(request))?.data ?? null;
}

function createDriver(channel, probeStatus) {
  const probeCache = createReadingCache();
  probeCache.put(probeStatus);
  // Decided by the first read, so that a missing block delays only one poll.
  let hasMosfetProbe = null;

  async function readMosfetTemperature() {
    if (hasMosfetProbe === false) {
      return null;
    }
    const data = await readOptionalBlock(channel, Block.EXTENDED_STATUS);
    const temperatureC = data && decodeMosfetTemperature(data);
    hasMosfetProbe ??= temperatureC !== null;
    return temperatureC;
  }

  async function readStatus() {
    const status =
      probeCache.take() ?? decodeStatus(await readBlock(channel, Block.STATUS));
    return { ...status, mosfetTemperatureC: await readMosfetTemperature() };
  }

  async function readIdentity() {
    const versionData = await readOptionalBlock(channel, Block.VERSIONS);
    const serialData = await readOptionalBlock(channel, Block.SERIAL_NUMBER);
    return {
      model: null,
      firmwareVersion: null,
      ...(versionData && decodeVersions(versionData)),
      serialNumber: serialData && decodeSerialNumber(serialData),
    };
  }

  async function readParams() {
    const data = await readBlock(channel, Block.SETTINGS);
    return createDeviceSettings(decodeSettings(data));
  }

  return {
    isWritable: () => false,
    readStatus,
    readIdentity,
    readParams,
    readValues: async () => (await readParams()).values,
  };
}

export async function probeDaly(channel, { timeoutMs }) {
  const request = { ...createReadRequest(Block.STATUS), timeoutMs };
  const reply = await channel.trySend(request);
  if (!reply) {
    return null;
  }
  const driver = createDriver(
    channel,
    decodeStatus(getReplyData(request, reply)),
  );
  if (isBalancer(await readBlock(channel, Block.SETTINGS))) {
    throw createUnsupportedError('a Daly balancer without protection settings');
  }
  return driver;
}

/** Rejects if the board answers another Daly protocol; otherwise resolves null. */
export async function probeDalyVariants(channel) {
  for (const { description, ...request } of VARIANT_REQUESTS) {
    const reply = await channel.trySend({
      ...request,
      timeoutMs: PROBE_TIMEOUT_MS,
      attemptCount: 1,
    });
    if (reply) {
      throw createUnsupportedError(description);
    }
  }
  return null;
}
