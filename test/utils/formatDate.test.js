import {
  formatAge,
  formatDay,
  formatDayAndTime,
  formatFileTime,
  formatIsoTime,
  formatTimeAtOffset,
} from '../../src/utils/formatDate';

// jest.config.js sets the time zone to Europe/Berlin.
const NOW_MS = Date.parse('2026-03-14T09:30:00Z');

jest.useFakeTimers({ now: NOW_MS });

test.each([
  ['2026-03-13T23:00:00Z', 'today'],
  ['2026-03-13T22:59:59Z', 'yesterday'],
  ['2026-01-06T12:00:00Z', '6 Jan'],
  ['2025-03-14T12:00:00Z', '14 Mar 2025'],
])('the local day of %s is %s', (time, expected) => {
  expect(formatDay(time)).toBe(expected);
});

test('a day and time starts with a capital', () => {
  expect(formatDayAndTime(NOW_MS)).toBe('Today, 10:30:00');
});

test.each([
  [-5, 'just now'],
  [2, 'just now'],
  [59, '59 s ago'],
  [60, '1 min ago'],
  [3600, 'today, 09:30'],
])('an age of %p s is %s', (ageS, expected) => {
  expect(formatAge(NOW_MS - ageS * 1000, NOW_MS)).toBe(expected);
});

test.each([
  ['2026-01-06T12:00:00Z', '2026-01-06T13:00:00+01:00'],
  ['2026-07-06T12:00:00Z', '2026-07-06T14:00:00+02:00'],
])('the ISO time of %s has the offset of its own date', (time, expected) => {
  expect(formatIsoTime(time)).toBe(expected);
});

test('a file time is local and has no colon', () => {
  expect(formatFileTime(NOW_MS)).toBe('2026-03-14-103000');
});

test.each([
  [0, '14 Mar 2026, 09:30:00 UTC+00:00'],
  [345, '14 Mar 2026, 15:15:00 UTC+05:45'],
  [-210, '14 Mar 2026, 06:00:00 UTC-03:30'],
  [-600, '13 Mar 2026, 23:30:00 UTC-10:00'],
])('a time at an offset of %p minutes is %s', (offsetMinutes, expected) => {
  expect(formatTimeAtOffset(NOW_MS, offsetMinutes)).toBe(expected);
});

test.each([
  ['2026-03-28T20:30:00Z', '29 Mar 2026, 02:15:00 UTC+05:45'],
  ['2026-10-24T23:00:00Z', '25 Oct 2026, 04:45:00 UTC+05:45'],
])(
  'a daylight saving change in the phone’s zone does not shift %s',
  (time, expected) => {
    expect(formatTimeAtOffset(time, 345)).toBe(expected);
  },
);
