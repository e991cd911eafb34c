import { CodedError, ErrorCode } from '../../src/domain/errors';

const EXPORT_DIRECTORY = '/documents/exports';
const MAX_FILE_NAME_BYTES = 255;

function decodeTextFile({ name, bytes }, maxBytes) {
  if (bytes.length === 0) {
    throw new CodedError(ErrorCode.FILE_EMPTY, `${name} has 0 bytes`);
  }
  if (bytes.length > maxBytes) {
    throw new CodedError(
      ErrorCode.FILE_TOO_LARGE,
      `${name} has ${bytes.length} bytes, maxBytes is ${maxBytes}`,
    );
  }
  // ignoreBOM keeps a byte order mark in the text, as react-native-fs does.
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  try {
    return { name, text: decoder.decode(Uint8Array.from(bytes)) };
  } catch (error) {
    throw new CodedError(ErrorCode.FILE_NOT_UTF8, `${name}: ${error.message}`);
  }
}

function isValidFileName(fileName) {
  const byteCount = new TextEncoder().encode(fileName).length;
  return (
    byteCount > 0 && byteCount <= MAX_FILE_NAME_BYTES && !fileName.includes('/')
  );
}

export function createFakeFiles() {
  const exportedFiles = new Map();
  let nextPick = null;
  let isWriteFailing = false;

  async function writeExport(fileName, text) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    if (isWriteFailing || !isValidFileName(fileName)) {
      throw new CodedError(
        ErrorCode.FILE_WRITE_FAILED,
        `Failed to write ${path}`,
      );
    }
    exportedFiles.set(path, text);
    return path;
  }

  return {
    exportedFiles,
    writeExport,
    writePdfExport: writeExport,
    async pickTextFile({ maxBytes }) {
      const file = nextPick;
      nextPick = null;
      return file && decodeTextFile(file, maxBytes);
    },
    /** Sets the `{name, bytes}` that the next pick returns; null cancels it. */
    setNextPick(file) {
      nextPick = file;
    },
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
