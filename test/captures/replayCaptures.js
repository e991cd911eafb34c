import fs from 'fs';
import path from 'path';
import { checkDalyCapture } from './dalyChecks';
import { checkJbdCapture } from './jbdChecks';
import { checkJkCapture } from './jkChecks';

const directory = path.resolve(process.env.CAPTURES_DIRECTORY);
const files = [
  ['jbd.json', checkJbdCapture],
  ['jk.json', checkJkCapture],
  ['daly.json', checkDalyCapture],
].filter(([fileName]) => fs.existsSync(path.join(directory, fileName)));

if (files.length === 0) {
  throw new Error(`${directory} holds no jbd.json, jk.json or daly.json`);
}

describe.each(files)('%s', (fileName, checkCapture) => {
  const captures = JSON.parse(
    fs.readFileSync(path.join(directory, fileName), 'utf8'),
  );

  test.each(captures.map(capture => [capture.id, capture]))(
    '%s',
    (_, capture) => {
      expect.hasAssertions();

      checkCapture({
        ...capture,
        expected: { ...capture.decodedFromReference, ...capture.expected },
      });
    },
  );
});
