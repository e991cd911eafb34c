import { CodedError, ErrorCode } from '../../domain/errors';
import { decodeLabel } from '../bytes';
import { createUnsupportedError } from '../linkErrors';
import { createReadingCache } from '../readingCache';
import { createFactoryMode } from './factoryMode';
import { lacksRegister } from './frameCodec';
import { unlockModule } from './passwords';
import { assertAccepted, readIfAnswered, sendChecked } from './replies';
import { createSettingsDriver } from './settingsDriver';
import {
  BASIC_INFO_REQUEST,
  COUNTERS_REQUEST,
  MODEL_REQUEST,
  createCellVoltagesRequest,
  decodeBasicInfo,
  decodeCellVoltages,
  decodeCounters,
} from './statusCodec';

function refuseSettings() {
  throw createUnsupportedError(
    'an early JBD board whose settings cannot be read reliably',
  );
}

// Without the register byte, one setting's reply cannot be told from another's.
const STATUS_ONLY_METHODS = {
  isWritable: () => false,
  readParams: refuseSettings,
  readValues: refuseSettings,
};

function createStatus(basicInfo, cellVoltagesV) {
  return {
    socPct: basicInfo.socPct,
    packVoltageV: basicInfo.packVoltageV,
    currentA: basicInfo.currentA,
    cellVoltagesV,
    temperaturesC: basicInfo.temperaturesC,
    chargeFetOn: basicInfo.chargeFetOn,
    dischargeFetOn: basicInfo.dischargeFetOn,
    isBalancing: basicInfo.balancingCellNumbers.length > 0,
    alarms: [...basicInfo.alarms, ...basicInfo.warnings],
    balancingCellNumbers: basicInfo.balancingCellNumbers,
    cycleCount: basicInfo.cycleCount,
    remainingCapacityAh: basicInfo.remainingCapacityAh,
    mosfetTemperatureC: null,
  };
}

function createDriver(channel, factoryMode, probeReply) {
  let latestBasicInfo = decodeBasicInfo(probeReply.data);
  const probeCache = createReadingCache();
  probeCache.put(latestBasicInfo);

  async function readStatus() {
    const basicInfo =
      probeCache.take() ??
      decodeBasicInfo(await sendChecked(channel, BASIC_INFO_REQUEST));
    latestBasicInfo = basicInfo;
    const cellData = await sendChecked(
      channel,
      createCellVoltagesRequest(basicInfo.cellCount),
    );
    // The board is answering, so an exit that failed earlier can now succeed.
    await factoryMode.recover();
    return createStatus(basicInfo, decodeCellVoltages(cellData));
  }

  async function readIdentity() {
    const modelData = await readIfAnswered(channel, MODEL_REQUEST);
    return {
      model: modelData && decodeLabel(modelData),
      firmwareVersion: latestBasicInfo.firmwareVersion,
      serialNumber: null,
    };
  }

  async function readCounters() {
    // A board without counters answers with an error status and no data.
    const { data } = await channel.send(COUNTERS_REQUEST);
    return data.length > 0 ? decodeCounters(data) : null;
  }

  if (lacksRegister(probeReply)) {
    return { readStatus, readIdentity, ...STATUS_ONLY_METHODS };
  }
  return {
    readStatus,
    readIdentity,
    readCounters,
    prepareDisconnect: factoryMode.exitBeforeDisconnect,
    ...createSettingsDriver(channel, factoryMode, () => latestBasicInfo),
  };
}

/** A sleeping board discards the first attempt and answers the retry. */
export async function probeJbd(channel, context) {
  const request = { ...BASIC_INFO_REQUEST, timeoutMs: context.timeoutMs };
  const reply = await channel.trySend(request);
  if (!reply) {
    return null;
  }
  assertAccepted(request, reply);
  const factoryMode = createFactoryMode(channel, context);
  const driver = createDriver(channel, factoryMode, reply);
  await factoryMode.recover();
  return driver;
}

export async function probeLockedJbd(channel, context) {
  const radioModule = await unlockModule(channel, context);
  if (!radioModule) {
    return null;
  }
  const driver = await probeJbd(channel, context);
  if (!driver && radioModule.hasPassword) {
    throw new CodedError(
      ErrorCode.DEVICE_LOCKED,
      'Requests stay unanswered after the module accepted the password',
    );
  }
  return driver;
}
