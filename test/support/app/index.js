export * from './appHarness';
export * from './boards';
export * from './flows';
export * from './interactions';
export * from './storedData';
