import fc from 'fast-check';
import { createFileName } from '../../src/utils/fileName';
import { assertProperty, generateText } from '../support/arbitraries';

test.each([
  ['16S 280Ah 1/2 #3', 'profile-16S-280Ah-1-2-3.json'],
  ['../..\\a:b*c?"<>|%20', 'profile-a-b-c-20.json'],
  ['Дача 储能 بطارية बैटरी 🔋', 'profile-Дача-储能-بطارية-बैटरी-🔋.json'],
  ['Hu\u0308tte', 'profile-H\u00fctte.json'],
  ['a\u202eb\nc', 'profile-a-b-c.json'],
  ['a\ud83db', 'profile-ab.json'],
  ['///', 'profile.json'],
])('names the file of %j %s', (name, expected) => {
  expect(createFileName(['profile', name], 'json')).toBe(expected);
});

test('the longest name fits in 255 bytes', () => {
  const fileName = createFileName(
    ['commissioning', '🔋'.repeat(300), '2026-03-14-103000'],
    'pdf',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('no name has an ASCII character that a URL must escape', () => {
  assertProperty(fc.array(generateText(60)), parts => {
    expect(
      encodeURIComponent(createFileName(['profile', ...parts], 'json')),
    ).toMatch(/^profile([\w-]|%[89A-F].)*\.json$/);
  });
});
