export * from './appHarness';
export * from './flows';
export * from './interactions';
export * from './storedData';
