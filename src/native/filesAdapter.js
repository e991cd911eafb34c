import { Mutex } from 'async-mutex';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { ErrorCode } from '../domain/errors';
import { runIgnoringErrors, runWithErrorCode } from './nativeErrors';
import { pickTextFile } from './pickTextFile';

// The path separator, and the characters that react-native-fs on Android parses as URI syntax.
const RESERVED_CHARACTERS = /[/#?%]/g;

const A4_SIZE_PT = { width: 595, height: 842 };
// By default, iOS prints on a grey page. `shouldPrintBackgrounds` would call
// WebKit off the main thread, so the HTML sets `print-color-adjust` instead.
const IOS_PRINT_OPTIONS = { bgColor: '#FFFFFF' };

async function prepareExportPath(fileName) {
  // share_download_paths.xml on Android names the same directory.
  const directory = `${RNFS.DocumentDirectoryPath}/exports`;
  await RNFS.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return `${directory}/${fileName.replace(RESERVED_CHARACTERS, '_')}`;
}

async function writePdf(path, html) {
  const { filePath: temporaryPath } = await generatePDF({
    html,
    ...A4_SIZE_PT,
    ...IOS_PRINT_OPTIONS,
  });
  try {
    // moveFile on iOS rejects when the destination exists.
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
    await RNFS.moveFile(temporaryPath, path);
  } catch (error) {
    await runIgnoringErrors(() => RNFS.unlink(temporaryPath));
    throw error;
  }
}

export function createFilesAdapter() {
  // The PDF converter holds the state of one conversion on both platforms.
  const mutex = new Mutex();

  function runExport(fileName, writeFile) {
    return runWithErrorCode(ErrorCode.FILE_WRITE_FAILED, () =>
      mutex.runExclusive(async () => {
        const path = await prepareExportPath(fileName);
        await writeFile(path);
        return path;
      }),
    );
  }

  return {
    pickTextFile: options =>
      runWithErrorCode(ErrorCode.FILE_READ_FAILED, () => pickTextFile(options)),
    writeExport: (fileName, text) =>
      runExport(fileName, path => RNFS.writeFile(path, text, 'utf8')),
    writePdfExport: (fileName, html) =>
      runExport(fileName, path => writePdf(path, html)),
  };
}
