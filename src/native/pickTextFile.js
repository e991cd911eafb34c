import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { CodedError, ErrorCode } from '../domain/errors';
import { runIgnoringErrors } from './nativeErrors';

const COPY_FILE_NAME = 'import.json';
// keepLocalCopy on Android reports an empty file only through this message.
const EMPTY_COPY_MESSAGE = 'No data was copied';
// IN_PROGRESS follows a double tap: the first call delivers the file.
const NO_SELECTION_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function pickFile() {
  try {
    // Android often labels JSON as application/octet-stream, which a filter would disable.
    const [file] = await pick({ type: [types.allFiles] });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function assertSizeWithinLimit(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new CodedError(
      ErrorCode.FILE_TOO_LARGE,
      `File size ${sizeBytes} exceeds maxBytes ${maxBytes}`,
    );
  }
}

/** Resolves the new cache directory that holds the copy as COPY_FILE_NAME. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    const code = copy.copyError.includes(EMPTY_COPY_MESSAGE)
      ? ErrorCode.FILE_EMPTY
      : ErrorCode.FILE_READ_FAILED;
    throw new CodedError(code, copy.copyError);
  }
  // localUri is percent-encoded, and react-native-fs does not decode it.
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  return path.slice(0, path.lastIndexOf('/'));
}

async function readUtf8(path) {
  try {
    return await RNFS.readFile(path, 'utf8');
  } catch (error) {
    // Native I/O errors have a code. Those of the JavaScript UTF-8 decoder have none.
    const code = error.code
      ? ErrorCode.FILE_READ_FAILED
      : ErrorCode.FILE_NOT_UTF8;
    throw new CodedError(code, error.message);
  }
}

async function readText(path, maxBytes) {
  const { size: sizeBytes } = await RNFS.stat(path);
  assertSizeWithinLimit(sizeBytes, maxBytes);
  if (sizeBytes === 0) {
    throw new CodedError(ErrorCode.FILE_EMPTY, 'File size is 0 bytes');
  }
  const text = await readUtf8(path);
  // ASCII text in UTF-16 without a BOM decodes as UTF-8, with a NUL beside each character.
  if (text.includes('\0')) {
    throw new CodedError(ErrorCode.FILE_NOT_UTF8, 'File contains NUL bytes');
  }
  return text;
}

export async function pickTextFile({ maxBytes }) {
  const file = await pickFile();
  if (file === null) {
    return null;
  }
  // Refuses a large file before it is copied. A provider may omit the size, so the
  // copy is checked as well.
  assertSizeWithinLimit(file.size ?? 0, maxBytes);
  const copyDirectory = await copyToCache(file.uri);
  try {
    const text = await readText(`${copyDirectory}/${COPY_FILE_NAME}`, maxBytes);
    return { name: file.name ?? COPY_FILE_NAME, text };
  } finally {
    await runIgnoringErrors(() => RNFS.unlink(copyDirectory));
  }
}
