import { createUniqueName } from '../../../src/domain/profile/profileName';

test.each([
  ['trims a free name', ' Van ', ['Boat'], 'Van'],
  ['appends (2) on a clash', 'Van', ['Van'], 'Van (2)'],
  ['appends (3) on a second clash', 'Van', ['Van', 'van (2)'], 'Van (3)'],
  ['ignores letter case in any script', 'Дача', ['ДАЧА'], 'Дача (2)'],
  ['ignores Unicode composition', 'Caf\u00e9', ['Cafe\u0301'], 'Caf\u00e9 (2)'],
])('%s', (_, name, existingNames, expected) => {
  expect(createUniqueName(name, existingNames)).toBe(expected);
});

test.each(['x', '🔋'])('shortens 60 × %s to fit the suffix', character => {
  const name = character.repeat(60);

  expect(createUniqueName(name, [name])).toBe(`${character.repeat(56)} (2)`);
});

test('shortens a free name to 60 characters', () => {
  expect(createUniqueName('x'.repeat(80), [])).toBe('x'.repeat(60));
});
