import { identifyMaker } from '../../src/bms/advertisement';
import { expandUuid } from '../../src/bms/gatt';
import { parseHex } from '../support/frames';

test.each([
  ['a JBD model name', 'JBD', 'SP17S005P17S120A', [], null],
  ['a nameless device with FF00', 'JBD', null, ['ff00'], null],
  [
    'a renamed JBD with an unknown address',
    'JBD',
    'Van',
    ['ff00'],
    '112233445566',
  ],
  ['a renamed JBD on FFF0', 'JBD', 'Van', ['fff0'], '0a215e38c1a4'],
  ['a JBD named like a watch', 'JBD', 'Night watch', ['ff00'], 'a4c1385e210a'],
  ['a JK model name', 'JK', 'JK_B2A8S20P', ['ffe0'], null],
  ['a renamed JK', 'JK', 'Shed', ['ffe0'], '650b88a0c847801d42b7'],
  ['a renamed JK with the other module', 'JK', 'Shed', ['ffe0'], '4a4b0001'],
  ['a Daly name with FF00', 'Daly', 'DL-4018', ['ff00'], null],
  ['a renamed Daly', 'Daly', 'Boat', [], '0203401803012f9c444c'],
  ['headphones with FF00', null, 'WH-1000XM4', ['ff00'], '2d010400'],
  ['earbuds with FF00 and no company', null, 'Air Buds', ['ff00'], null],
  ['a heart-rate strap with FF00', null, 'H9', ['ff00', '180d'], null],
  ['a watch with FFE0 and FEE7', null, 'Smart Watch', ['ffe0', 'fee7'], null],
  ['a light with FFE0', null, 'LED strip', ['ffe0'], null],
  ['a scale with FFF0', null, 'Scale', ['fff0'], null],
  ['a thermometer with a JBD address prefix', null, 'TH1', [], 'a4c138000001'],
  ['a phone whose data contains DL', null, null, [], '4c001005444c'],
])('%s has maker %s', (_, expectedMaker, name, services, dataHex) => {
  const maker = identifyMaker({
    name,
    serviceUuids: services.map(expandUuid),
    manufacturerData: dataHex && parseHex(dataHex),
  });

  expect(maker).toBe(expectedMaker);
});
