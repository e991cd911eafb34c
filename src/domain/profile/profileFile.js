import { PARAMETER_KEYS } from '../parameters';
import {
  evaluateMembers,
  parseJsonDocument,
  readMembers,
} from './jsonDocument';
import { PROFILE_SCHEMA_VERSION } from './profileFields';
import { castProfile, validateProfile } from './profileSchema';

export const MAX_PROFILE_FILE_BYTES = 256 * 1024;

// A file can repeat thousands of keys, and each error is a row on the screen.
const MAX_DUPLICATE_ERROR_COUNT = 30;

const FILE_TYPE = 'bms-profile';
const HEADER_KEYS = ['type', 'schemaVersion'];
const PROFILE_KEYS = ['name', 'chemistry', 'cellCount', 'capacityAh', 'notes'];
const REPLACED_KEYS = ['id', 'createdAt', 'updatedAt', 'sourceDeviceId'];
const ROOT_KEYS = [...HEADER_KEYS, ...PROFILE_KEYS, ...REPLACED_KEYS, 'params'];

export function serializeProfile(profile) {
  const file = {
    ...profile,
    type: FILE_TYPE,
    schemaVersion: PROFILE_SCHEMA_VERSION,
  };
  const orderedKeys = [
    ...HEADER_KEYS,
    ...PROFILE_KEYS,
    'params',
    ...PARAMETER_KEYS,
  ];
  return `${JSON.stringify(file, orderedKeys, 2)}\n`;
}

function createBlockedResult(field, message) {
  return { profile: null, errors: [{ field, message }], unknownKeys: [] };
}

function checkHeader({ type, schemaVersion }) {
  if (type !== FILE_TYPE) {
    return createBlockedResult(
      'type',
      `Must be "${FILE_TYPE}". This is not a profile file`,
    );
  }
  const version =
    typeof schemaVersion === 'string' ? Number(schemaVersion) : schemaVersion;
  if (!Number.isInteger(version) || version < 1) {
    return createBlockedResult(
      'schemaVersion',
      'Must be a whole number, 1 or higher',
    );
  }
  if (version > PROFILE_SCHEMA_VERSION) {
    return createBlockedResult(
      'schemaVersion',
      `Version ${version} comes from a newer Cellwright. Update the app to import it`,
    );
  }
  return null;
}

function listUnknownKeys({ nodesByKey }, knownKeys) {
  return [...nodesByKey.keys()].filter(key => !knownKeys.includes(key));
}

function readProfile(root, params) {
  const fields = evaluateMembers(root.nodesByKey, PROFILE_KEYS);
  const paramValues = evaluateMembers(params.nodesByKey, PARAMETER_KEYS);
  const input = { ...fields, params: paramValues };

  const duplicateKeys = [...root.duplicateKeys, ...params.duplicateKeys];
  const errors = [
    ...duplicateKeys.slice(0, MAX_DUPLICATE_ERROR_COUNT).map(field => ({
      field,
      message: 'Appears more than once',
    })),
    ...Object.entries(validateProfile(input)).map(([field, message]) => ({
      field,
      message:
        field in fields || field in paramValues
          ? message
          : 'Missing from the file',
    })),
  ];
  return {
    profile: errors.length === 0 ? castProfile(input) : null,
    errors,
    unknownKeys: [
      ...listUnknownKeys(root, ROOT_KEYS),
      ...listUnknownKeys(params, PARAMETER_KEYS).map(key => `params.${key}`),
    ],
  };
}

/**
 * Returns `{profile, errors, unknownKeys}`. `profile` is null if there is an
 * error. An error is `{field, message}`; `field` is null for the whole file.
 */
export function parseProfileFile(text) {
  if (text.trim() === '') {
    return createBlockedResult(null, 'It is empty');
  }
  // UTF-16 without a BOM decodes as UTF-8 with a NUL beside each character.
  if (text.includes('\0')) {
    return createBlockedResult(
      null,
      'It is not UTF-8 text. Save it as UTF-8 and import it again',
    );
  }
  const { rootNode, errorMessage } = parseJsonDocument(text);
  if (rootNode?.type !== 'Object') {
    return createBlockedResult(
      null,
      errorMessage ?? 'It does not hold a single profile',
    );
  }

  const root = readMembers(rootNode);
  const headerResult = checkHeader(
    evaluateMembers(root.nodesByKey, HEADER_KEYS),
  );
  if (headerResult) {
    return headerResult;
  }
  const paramsNode = root.nodesByKey.get('params');
  if (paramsNode?.type !== 'Object') {
    return createBlockedResult('params', 'Must list the protection values');
  }
  return readProfile(root, readMembers(paramsNode));
}
