import { readProjectText } from './projectFiles';

// Node has a crypto global, so no other test fails without the polyfill.
test('index.js imports the crypto polyfill first', () => {
  const [firstImport] = readProjectText('index.js').match(/^import .*/m);

  expect(firstImport).toBe("import 'react-native-get-random-values';");
});
