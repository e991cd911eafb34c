import fc from 'fast-check';
import {
  parseProfileFile,
  serializeProfile,
} from '../../../src/domain/profile/profileFile';
import { validateProfile } from '../../../src/domain/profile/profileSchema';
import { assertProperty, profileArbitrary } from '../../support/arbitraries';
import { buildProfile, getEditableFields } from '../../support/buildProfile';

const TEXT = serializeProfile(buildProfile());
const SCALAR_MEMBERS = TEXT.match(/"\w+": [^{,\n]+/g);
const TOKENS = [
  ...'{}[]:,"\'\\/*+-.e0\n\ufeff\u2028',
  ...'// /* \\u \\x 0x -0x1 NaN -Infinity null true 1e999 __proto__'.split(' '),
  '{"toString": null, "valueOf": null}',
  '{"__proto__": null}',
];

const tokenTextArbitrary = fc.string({
  unit: fc.constantFrom(...TOKENS),
  maxLength: 4,
});

const mutatedFileArbitrary = fc
  .tuple(fc.nat(TEXT.length), fc.nat(8), tokenTextArbitrary)
  .map(
    ([index, deletedCount, insertion]) =>
      TEXT.slice(0, index) + insertion + TEXT.slice(index + deletedCount),
  );

const replacedValueArbitrary = fc
  .tuple(
    fc.constantFrom(...SCALAR_MEMBERS),
    fc.oneof(fc.json(), fc.constantFrom(...TOKENS)),
  )
  .map(([member, source]) =>
    TEXT.replace(member, () => `${member.split(':')[0]}: ${source}`),
  );

function isValidProfileOrNamedErrors({ profile, errors }) {
  return profile === null
    ? errors.length > 0 &&
        errors.every(({ message }) =>
          /^(?!.*(undefined|NaN))[A-Z\d]/.test(message),
        )
    : errors.length === 0 && Object.keys(validateProfile(profile)).length === 0;
}

test('export then import preserves any valid profile', () => {
  assertProperty(profileArbitrary, profile => {
    expect(parseProfileFile(serializeProfile(profile))).toEqual({
      profile: getEditableFields(profile),
      errors: [],
      unknownKeys: [],
    });
  });
});

test.each([
  ['any string', fc.string({ unit: 'binary' })],
  ['any JSON', fc.json()],
  ['any sequence of JSON5 fragments', tokenTextArbitrary],
  [
    'any truncated file',
    fc.nat(TEXT.length).map(length => TEXT.slice(0, length)),
  ],
  ['any mutated file', mutatedFileArbitrary],
  ['any value in any field', replacedValueArbitrary],
])(
  'the importer answers %s with a valid profile or named errors',
  (_, arbitrary) => {
    assertProperty(
      arbitrary,
      text => isValidProfileOrNamedErrors(parseProfileFile(text)),
      1000,
    );
  },
);
