import { renderRecord } from '../../../src/services/record/recordDocument';
import { buildAbsentSettings } from '../../support/buildDeviceSettings';
import { buildInterruptedLog, buildLog } from '../../support/buildLog';
import { buildReview } from '../../support/buildReview';
import { buildStatus } from '../../support/buildStatus';

const DETAILS = {
  site: 'North barn',
  customer: 'Account 17',
  technician: 'Crew 2',
  notes: 'Torque checked',
};

function renderText(logs, details = DETAILS) {
  return renderRecord(logs, details)
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  'Garage pack 14 Mar 2026, 10:30:08 UTC+01:00 Verified',
  'Site North barn',
  'Customer Account 17',
  'Technician Crew 2',
  'Notes Torque checked',
  'Profile House bank · LFP, 16 cells',
  'Maker JBD Model SP16S020 Firmware 2.5 Serial number JB1234',
  'Bluetooth ID A4:C1:38:5E:21:0A',
  '1 value was written',
  'Cell over-voltage 3.750 V 3.650 V 3.650 V Changed',
  'Discharge under-temperature −20 °C −20 °C −20 °C Unchanged',
  'State of charge 82 % Pack voltage 52.80 V Current −12.4 A',
  'Temperatures 23.0 °C, 25.0 °C',
  'Customer: date and signature',
])('a verified record says "%s"', expected => {
  expect(renderText([buildLog()])).toContain(expected);
});

test.each([
  ['14 Mar 2026, 15:15:08 UTC+05:45', buildLog({ utcOffsetMinutes: 345 })],
  ['The device already matched', buildLog({ review: buildReview() })],
  ['Profile Previous settings, restored', buildLog({ profileName: null })],
  ['No reading was taken', buildLog({ statusAfter: null })],
  [
    'Alarms Short circuit',
    buildLog({ statusAfter: buildStatus({ alarms: ['shortCircuit'] }) }),
  ],
  [
    'Alarms None',
    buildLog({ statusAfter: buildStatus({ alarms: ['factoryPasscode'] }) }),
  ],
  [
    '(set to a step of the device) 2000 ms 3500 ms 3000 ms Changed',
    buildLog({
      review: buildReview({ profile: { params: { protectionDelayMs: 3500 } } }),
    }),
  ],
  ['UTC+01:00 Failed', buildInterruptedLog()],
  ['Connection lost', buildInterruptedLog()],
  ['The device may hold partial settings', buildInterruptedLog()],
  ['3.750 V 3.650 V – Not verified', buildInterruptedLog()],
  ['Nothing was written', buildInterruptedLog({ mayBePartial: false })],
])('says "%s" where that applies', (expected, log) => {
  expect(renderText([log])).toContain(expected);
});

test('lists what was left out', () => {
  const review = buildReview({
    board: buildAbsentSettings('shortCircuitA'),
    omittedKeys: ['shortCircuitA'],
  });

  expect(renderText([buildLog({ review })])).toMatch(
    /left out: Short circuit\..*Short circuit – 500 A – Not applied/,
  );
});

test('draws a bar per cell', () => {
  expect(renderRecord([buildLog()], DETAILS).match(/<rect /g)).toHaveLength(16);
});

test('prints no placeholder for a value that is absent', () => {
  const log = buildLog({
    device: { model: null, firmwareVersion: undefined, serialNumber: null },
    statusAfter: buildStatus({ temperaturesC: [] }),
  });

  expect(renderRecord([log, buildInterruptedLog()], {})).not.toMatch(
    /undefined|null|false|NaN|\[object/,
  );
});

test('does not depend on the time of rendering', () => {
  const html = renderRecord([buildLog()], DETAILS);

  jest.useFakeTimers({ now: Date.parse('2040-07-01') });
  const laterHtml = renderRecord([buildLog()], DETAILS);
  jest.useRealTimers();

  expect(laterHtml).toBe(html);
});

test.each([1, 2])('escapes every text in a record of %p logs', logCount => {
  function renderWithText(text) {
    const fillFields = keys => Object.fromEntries(keys.map(key => [key, text]));
    const log = buildInterruptedLog({
      ...fillFields(['id', 'profileName']),
      device: fillFields([
        'id',
        'name',
        'maker',
        'model',
        'firmwareVersion',
        'serialNumber',
      ]),
      error: 'UNSUPPORTED_DEVICE',
      errorDetails: { description: text },
      statusAfter: buildStatus({ alarms: [text] }),
    });
    return renderRecord(
      Array(logCount).fill(log),
      fillFields(Object.keys(DETAILS)),
    );
  }

  expect(renderWithText('<i a="\'">&')).toBe(
    renderWithText('MARKER').replaceAll(
      'MARKER',
      '&lt;i a=&quot;&#39;&quot;&gt;&amp;',
    ),
  );
});

describe('a record of several logs', () => {
  const logs = [
    buildLog(),
    buildInterruptedLog({
      id: 'log-2',
      device: { id: 'other', name: 'Van', serialNumber: 'JB5678' },
    }),
  ];

  test('starts with a summary', () => {
    expect(renderText(logs)).toMatch(
      /^ Commissioning record Summary of 2 packs .* 1 of 2 verified Site North barn/,
    );
  });

  test('lists each result in the summary', () => {
    expect(renderText(logs)).toMatch(
      /1 Garage pack JB1234 [^V]+ Verified 2 Van JB5678 [^V]+ Failed/,
    );
  });

  test('has a section per log', () => {
    expect(renderText(logs).match(/Log log-\d/g)).toEqual([
      'Log log-1',
      'Log log-2',
    ]);
  });

  test('is signed once', () => {
    expect(renderText(logs).match(/Technician: date/g)).toHaveLength(1);
  });
});
