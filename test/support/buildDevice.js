export function buildDevice(overrides) {
  return {
    id: 'A4:C1:38:5E:21:0A',
    name: 'Garage pack',
    maker: 'JBD',
    model: 'SP16S020',
    firmwareVersion: '2.5',
    serialNumber: 'JB1234',
    lastSeenAt: '2026-03-14T09:00:00.000Z',
    lastConnectedAt: '2026-03-14T09:00:00.000Z',
    nickname: null,
    ...overrides,
  };
}
