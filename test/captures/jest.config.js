const path = require('path');

if (!process.env.CAPTURES_DIRECTORY) {
  console.error(
    'Set CAPTURES_DIRECTORY to a directory that holds jbd.json, jk.json or daly.json:\n' +
      '  CAPTURES_DIRECTORY=path/to/captures npm run test:captures',
  );
  process.exit(1);
}

module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/test/captures/replayCaptures.js'],
  // The transfer plan imports d3, which ships only ES modules.
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: ['node_modules/(?!(d3-|internmap))'],
};
