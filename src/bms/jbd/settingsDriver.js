import { CodedError, ErrorCode } from '../../domain/errors';
import { getLimitKey } from '../../domain/transfer/dependentSettings';
import { createDeviceSettings } from '../deviceSettings';
import { createUnwritableKeyError } from '../linkErrors';
import { detectParameterAccess } from './parameterAccess';
import { sendChecked } from './replies';
import {
  ORDER_RULES,
  decodeBoardConfig,
  decodeFields,
  encodeField,
  listBoardAddresses,
  listFields,
  sharesWord,
} from './settingsCodec';

function createReadRefusedError(subject) {
  return new CodedError(
    ErrorCode.REQUEST_REJECTED,
    `The board refused to read ${subject}`,
  );
}

function listAddresses(fields) {
  return fields.map(({ address }) => address);
}

/**
 * No capture confirms the ×10 flag of the settings. `basicInfo` also holds the
 * capacity, so a factor of 10 between the two means that `unitStep` is wrong
 * in one of them.
 */
function hasUnitConflict(config, basicInfo) {
  const capacitiesAh = [config.capacityAh, basicInfo.capacityAh];
  return (
    Math.round(Math.max(...capacitiesAh) / Math.min(...capacitiesAh)) === 10
  );
}

/** The settings methods of the JBD driver, for both generations. */
export function createSettingsDriver(channel, factoryMode, getBasicInfo) {
  let access = null;
  // `{fields, ranges}` from the last `readParams`.
  let layout = null;
  // The words read or written in the open write; null outside one.
  let openWriteWords = null;

  async function runWithReadAccess(read) {
    // A probe timeout can select the wrong `access`, so detection repeats until
    // a successful read sets `layout`.
    if (!layout) {
      access = await detectParameterAccess(channel);
    }
    if (access.usesBlocks || openWriteWords) {
      return read();
    }
    await factoryMode.enter();
    try {
      return await read();
    } finally {
      await factoryMode.exit();
    }
  }

  async function readFields(fields) {
    const words = await access.readWords(listAddresses(fields));
    words.forEach((word, address) => openWriteWords?.set(address, word));
    return decodeFields(fields, words);
  }

  /** For fields that `readParams` found, a refusal is an error, not an absence. */
  async function readPresentValues(fields) {
    const { values } = await readFields(fields);
    const refusedField = fields.find(({ key }) => !(key in values));
    if (refusedField) {
      throw createReadRefusedError(refusedField.key);
    }
    return values;
  }

  async function readBoardConfig() {
    const words = await access.readWords(listBoardAddresses(access.usesBlocks));
    const config = decodeBoardConfig(words, access.usesBlocks);
    return hasUnitConflict(config, getBasicInfo())
      ? { ...config, unitStep: null, capacityAh: null }
      : config;
  }

  async function readSettings() {
    const config = await readBoardConfig();
    const { usesBlocks, chipType } = access;
    const fields = listFields({ ...config, usesBlocks, chipType });
    const { values, ranges } = await readFields(fields);
    // Without this limit, the board's chemistry cannot be inferred.
    if (!('cellOverVoltV' in values)) {
      throw createReadRefusedError('cellOverVoltV');
    }
    // A limit is read-only if a setting that must move with it was refused.
    fields
      .filter(({ key }) => !(key in values))
      .forEach(({ key }) => delete ranges[getLimitKey(key)]);
    const barcode = await access.readBarcode();
    layout = { fields: fields.filter(({ key }) => key in values), ranges };

    const basicInfo = getBasicInfo();
    return createDeviceSettings({
      cellCount: config.cellCount ?? basicInfo.cellCount,
      capacityAh: config.capacityAh ?? (basicInfo.capacityAh || null),
      values,
      ranges,
      orderRules: ORDER_RULES,
      isWritable: true,
      isBalancingEnabled: config.isBalancingEnabled,
      requiresCommit: true,
      commitEffects: ['clearsCounters', 'shiftsSoc'],
      serialNumber: barcode ?? config.serialNumber,
    });
  }

  function readParams() {
    return runWithReadAccess(readSettings);
  }

  async function readValues(keys) {
    if (!layout) {
      return (await readParams()).values;
    }
    const fields = layout.fields.filter(({ key }) => keys.includes(key));
    return runWithReadAccess(() => readPresentValues(fields));
  }

  async function beginWrite() {
    if (!layout) {
      await readParams();
    }
    await factoryMode.enter();
    openWriteWords = new Map();
  }

  /** The word whose other bits a write of `field` must preserve. */
  async function readBaseWord(field) {
    if (!sharesWord(field)) {
      return 0;
    }
    if (!openWriteWords.has(field.address)) {
      await readPresentValues([field]);
    }
    return openWriteWords.get(field.address);
  }

  async function writeParam(key, value) {
    const field = layout.fields.find(entry => entry.key === key);
    // Early firmware acknowledges a write to a register that it lacks.
    if (!field || !layout.ranges[key]) {
      throw createUnwritableKeyError(key);
    }
    const word = encodeField(field, value, await readBaseWord(field));
    // After a failed write, the content of the register is unknown.
    openWriteWords.delete(field.address);
    await sendChecked(channel, access.createWriteRequest(field.address, word));
    openWriteWords.set(field.address, word);
  }

  async function commitWrite() {
    await factoryMode.exitAndSave();
    openWriteWords = null;
  }

  async function abortWrite() {
    openWriteWords = null;
    await factoryMode.exit();
  }

  return {
    isWritable: () => true,
    readParams,
    readValues,
    beginWrite,
    writeParam,
    commitWrite,
    abortWrite,
  };
}
