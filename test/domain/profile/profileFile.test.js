import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import {
  MAX_PROFILE_FILE_BYTES,
  parseProfileFile,
  serializeProfile,
} from '../../../src/domain/profile/profileFile';
import { buildProfile, getEditableFields } from '../../support/buildProfile';

const PROFILE = buildProfile();
const TEXT = serializeProfile(PROFILE);
const FILE = JSON.parse(TEXT);

/** The exported text with the JSON source `source` as the value of `key`. */
function replaceValue(key, source) {
  return TEXT.replace(new RegExp(`(?<="${key}": )[^,\n]+`), () => source);
}

function prependMembers(source) {
  return TEXT.replace('{', `{${source},`);
}

test('exports the documented keys in order', () => {
  expect(Object.keys(FILE).join()).toBe(
    'type,schemaVersion,name,chemistry,cellCount,capacityAh,notes,params',
  );
});

test('exports the example of docs/profile-file.md', () => {
  expect(readFileSync('docs/profile-file.md', 'utf8')).toContain(TEXT);
});

test.each([
  ['no change', TEXT],
  ['a BOM', `\ufeff${TEXT}`],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(FILE)],
  ['a trailing comma', replaceValue('protectionDelayMs', '2000,')],
  ['comments', `// Checked\n${replaceValue('cellCount', '/* 15 */ 16')}`],
  ['unquoted keys', TEXT.replace(/"(\w+)":/g, '$1:')],
  ['single quotes', TEXT.replaceAll('"', "'")],
  [
    'reordered keys',
    JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse())),
  ],
  ['a lower-case chemistry', replaceValue('chemistry', '"lfp"')],
  ['a quoted number', replaceValue('cellOverVoltV', '"3.65"')],
  ['a quoted decimal comma', replaceValue('cellOverVoltV', '"3,65"')],
  ['a quoted unit', replaceValue('cellOverVoltV', '"3.65 V"')],
  ['a quoted version', replaceValue('schemaVersion', '"1"')],
  ['an exponent', replaceValue('protectionDelayMs', '2e3')],
  ['a plus sign', replaceValue('chargeOverTempC', '+45')],
  ['a hexadecimal number', replaceValue('cellCount', '0x10')],
  ['a signed hexadecimal number', replaceValue('dischargeUnderTempC', '-0x14')],
  ['no notes', JSON.stringify({ ...FILE, notes: undefined })],
  ['null notes', replaceValue('notes', 'null')],
  ['an id and timestamps', JSON.stringify({ ...PROFILE, ...FILE })],
])('imports a file with %s as the same profile', (_, text) => {
  expect(parseProfileFile(text)).toEqual({
    profile: getEditableFields(PROFILE),
    errors: [],
    unknownKeys: [],
  });
});

test.each(['Дача', '储能 16串', 'بطارية', '🔋'])(
  'imports the name %s',
  name => {
    expect(
      parseProfileFile(replaceValue('name', `"${name}"`)).profile.name,
    ).toBe(name);
  },
);

test.each([
  ['no text', '', 'It is empty'],
  ['only a BOM and white space', '\ufeff\r\n', 'It is empty'],
  ['a missing comma', TEXT.replace('16,', '16'), 'line 7, column 3'],
  [
    'an unquoted decimal comma',
    replaceValue('cellOverVoltV', '3,65'),
    'line 10, column 24',
  ],
  ['a truncated end', TEXT.slice(0, -3), 'The JSON is broken at line'],
  ['a second profile appended', TEXT + TEXT, 'line 28, column 1'],
  ['an array of profiles', `[${TEXT}]`, 'does not hold a single profile'],
  ['UTF-16 text', [...TEXT].join('\0'), 'It is not UTF-8 text'],
  [
    'thousands of comments',
    '/**/'.repeat(60000) + TEXT,
    'more than 500 comments',
  ],
  [
    'extreme nesting',
    '['.repeat(MAX_PROFILE_FILE_BYTES),
    'nested more than 32',
  ],
])('blocks a file with %s', (_, text, message) => {
  expect(parseProfileFile(text)).toMatchObject({
    profile: null,
    errors: [{ field: null, message: expect.stringContaining(message) }],
  });
});

test.each([
  ['type', '"bms-snapshot"', 'This is not a profile file'],
  ['schemaVersion', '2', 'Version 2 comes from a newer Cellwright'],
  ['schemaVersion', '0', 'Must be a whole number, 1 or higher'],
  ['schemaVersion', 'true', 'Must be a whole number, 1 or higher'],
  ['cellCount', '16, "cellCount": 16', 'Appears more than once'],
  ['balanceDeltaMv', '15, balanceDeltaMv: 20', 'Appears more than once'],
  ['name', '"A", "n\\u0061me": "B"', 'Appears more than once'],
  ['cellCount', '40', 'Must be 1 to 32 cells'],
  ['chemistry', '"LiFePO4"', 'Must be LFP, NMC or LTO'],
  ['chargeUnderTempC', 'null', 'A value is required'],
  ['chargeUnderTempC', '""', 'A value is required'],
  ['chargeUnderTempC', 'false', 'Must be a number'],
  ['chargeUnderTempC', '[1]', 'Must be a number'],
  ['shortCircuitA', 'NaN', 'Must be a number'],
  ['shortCircuitA', 'Infinity', 'Must be a number'],
  ['shortCircuitA', '1e999', 'Must be a number'],
  ['shortCircuitA', '"1,200"', 'can be read two ways'],
  ['cellOverVoltV', '{"toString": 1}', 'Must be a number'],
  ['name', '{"toString": 1}', 'Must be text'],
  ['notes', 'false', 'Must be text'],
])('blocks a file whose %s is %s', (field, source, message) => {
  expect(parseProfileFile(replaceValue(field, source))).toMatchObject({
    profile: null,
    errors: [{ field, message: expect.stringContaining(message) }],
  });
});

test.each([[undefined], [null], [[]]])(
  'blocks a file whose params is %p',
  params => {
    expect(
      parseProfileFile(JSON.stringify({ ...FILE, params })).errors,
    ).toEqual([
      { field: 'params', message: 'Must list the protection values' },
    ]);
  },
);

test('lists all invalid fields at once', () => {
  const params = { balanceDeltaMv: 'x', cellOverVoltReleaseV: 3.7 };
  const text = serializeProfile(
    buildProfile({ name: '', capacityAh: 0, params }),
  );

  const fields = parseProfileFile(text).errors.map(({ field }) => field);

  expect(fields.sort()).toEqual([
    'balanceDeltaMv',
    'capacityAh',
    'cellOverVoltReleaseV',
    'name',
  ]);
});

test('ignores and names an unknown key', () => {
  expect(parseProfileFile(prependMembers('"colour": "red"'))).toEqual({
    profile: getEditableFields(PROFILE),
    errors: [],
    unknownKeys: ['colour'],
  });
});

test('reports a misspelled key as both unknown and missing', () => {
  expect(
    parseProfileFile(TEXT.replace('shortCircuitA', 'shortCircutA')),
  ).toEqual({
    profile: null,
    errors: [{ field: 'shortCircuitA', message: 'Missing from the file' }],
    unknownKeys: ['params.shortCircutA'],
  });
});

test('takes no field from a __proto__ member', () => {
  const text = TEXT.replace('"capacityAh": 100', '"__proto__": {$&}');

  expect(parseProfileFile(text)).toMatchObject({
    errors: [{ field: 'capacityAh' }],
    unknownKeys: ['__proto__'],
  });
});

test('limits the errors of a file with thousands of duplicate keys', () => {
  const members = range(5000).map(index => `k${index}:0,k${index}:0`);

  expect(parseProfileFile(prependMembers(members.join())).errors).toHaveLength(
    30,
  );
});
