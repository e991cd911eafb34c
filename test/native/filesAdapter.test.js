import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { generatePDF } from 'react-native-html-to-pdf';
import { createFilesAdapter } from '../../src/native/filesAdapter';
import {
  createNativeError,
  nativeFileSystem,
  storedDirectories,
  storedFiles,
} from './fakeFileSystem';

jest.mock('react-native-fs', () =>
  require('./fakeFileSystem').loadReactNativeFs(),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));

const files = createFilesAdapter();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  storedFiles.clear();
  storedDirectories.clear();
});

describe('pickTextFile', () => {
  const MAX_BYTES = 32;

  function selectFile(contents, size = null) {
    pick.mockResolvedValue([
      { uri: 'content://files/a%3A1', name: 'pack.json', size },
    ]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      storedFiles.set(`/App Cache/1/${fileName}`, Buffer.from(contents));
      return [
        { status: 'success', localUri: `file:///App%20Cache/1/${fileName}` },
      ];
    });
  }

  function pickFile() {
    return files.pickTextFile({ maxBytes: MAX_BYTES });
  }

  beforeEach(() => selectFile('{"name":"电池 🔋"}'));

  test('resolves the name and the text', async () => {
    expect(await pickFile()).toEqual({
      name: 'pack.json',
      text: '{"name":"电池 🔋"}',
    });
  });

  test('offers files of every type', async () => {
    await pickFile();

    expect(pick).toHaveBeenCalledWith({ type: ['*/*'] });
  });

  test('accepts a file of exactly maxBytes', async () => {
    selectFile('a'.repeat(MAX_BYTES), MAX_BYTES);

    expect((await pickFile()).text).toHaveLength(MAX_BYTES);
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves null for %s',
    async code => {
      pick.mockRejectedValue({ code });

      expect(await pickFile()).toBeNull();
    },
  );

  test('reports another picker error as FILE_READ_FAILED', async () => {
    pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(pickFile()).rejects.toMatchObject({
      code: 'FILE_READ_FAILED',
    });
  });

  test('refuses a reported size above maxBytes without copying', async () => {
    selectFile('{}', MAX_BYTES + 1);

    await expect(pickFile()).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each([
    [
      'a large file of unknown size',
      'FILE_TOO_LARGE',
      'a'.repeat(MAX_BYTES + 1),
    ],
    ['an empty file', 'FILE_EMPTY', ''],
    ['Windows-1252', 'FILE_NOT_UTF8', Buffer.from('"Größe"', 'latin1')],
    ['UTF-16 with a BOM', 'FILE_NOT_UTF8', Buffer.from('\ufeff{}', 'utf16le')],
    ['UTF-16 without a BOM', 'FILE_NOT_UTF8', Buffer.from('{}', 'utf16le')],
  ])('reports %s as %s', async (_, expected, contents) => {
    selectFile(contents);

    await expect(pickFile()).rejects.toMatchObject({ code: expected });
  });

  test.each([
    ['No data was copied to the destination file', 'FILE_EMPTY'],
    ['Permission denied', 'FILE_READ_FAILED'],
  ])('reports the copy error "%s" as %s', async (copyError, expected) => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

    await expect(pickFile()).rejects.toMatchObject({ code: expected });
  });

  test('does not mistake an I/O error for a wrong encoding', async () => {
    jest
      .spyOn(nativeFileSystem, 'readFile')
      .mockRejectedValue(createNativeError('EUNSPECIFIED'));

    await expect(pickFile()).rejects.toMatchObject({
      code: 'FILE_READ_FAILED',
    });
  });

  test.each([
    ['a readable', '{}'],
    ['an unreadable', [0xff]],
  ])('deletes the copy of %s file', async (_, contents) => {
    selectFile(contents);

    await Promise.allSettled([pickFile()]);

    expect(storedFiles.size).toBe(0);
  });

  test('resolves although the copy cannot be deleted', async () => {
    jest
      .spyOn(nativeFileSystem, 'unlink')
      .mockRejectedValue(createNativeError('EPERM'));

    expect(await pickFile()).toHaveProperty('name', 'pack.json');
  });
});

describe('writeExport', () => {
  test('writes UTF-8 to the path that it resolves', async () => {
    const path = await files.writeExport('pack.csv', '−12,4 °C 🔋');

    expect(storedFiles.get(path).toString('utf8')).toBe('−12,4 °C 🔋');
  });

  test.each([
    ['电池 Größe (2).json', '电池 Größe (2).json'],
    ['80% #3?.json', '80_ _3_.json'],
    ['../pack.json', '.._pack.json'],
  ])('stores "%s" in exports/ as "%s"', async (fileName, expected) => {
    expect(await files.writeExport(fileName, '{}')).toBe(
      `/Documents/exports/${expected}`,
    );
  });

  test('excludes exports/ from iOS backups', async () => {
    await files.writeExport('pack.json', '{}');

    expect(storedDirectories.get('/Documents/exports')).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('reports a failed write as FILE_WRITE_FAILED', async () => {
    jest
      .spyOn(nativeFileSystem, 'writeFile')
      .mockRejectedValue(createNativeError('ENOSPC'));

    await expect(files.writeExport('pack.json', '{}')).rejects.toMatchObject({
      code: 'FILE_WRITE_FAILED',
    });
  });
});

describe('writePdfExport', () => {
  const HTML = '<p>Record</p>';

  beforeEach(() => {
    let isConverting = false;
    generatePDF.mockImplementation(async ({ html }) => {
      if (isConverting) {
        throw createNativeError('CONVERSION_IN_PROGRESS');
      }
      isConverting = true;
      await Promise.resolve();
      isConverting = false;
      storedFiles.set('/tmp/PDF_1.pdf', Buffer.from(html));
      return { filePath: '/tmp/PDF_1.pdf' };
    });
  });

  test('prints on white A4 with CSS backgrounds', async () => {
    await files.writePdfExport('record.pdf', HTML);

    expect(generatePDF.mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    });
  });

  test('moves the PDF into exports/ under fileName', async () => {
    await files.writePdfExport('record.pdf', HTML);

    expect([...storedFiles.keys()]).toEqual(['/Documents/exports/record.pdf']);
  });

  test('replaces an earlier export of the same name', async () => {
    await files.writePdfExport('record.pdf', '<p>Earlier</p>');

    const path = await files.writePdfExport('record.pdf', HTML);

    expect(storedFiles.get(path).toString()).toBe(HTML);
  });

  test('converts concurrent exports one at a time', async () => {
    const paths = await Promise.all([
      files.writePdfExport('a.pdf', HTML),
      files.writePdfExport('b.pdf', HTML),
    ]);

    expect([...storedFiles.keys()]).toEqual(paths);
  });

  test('deletes the temporary PDF when the move fails', async () => {
    jest
      .spyOn(nativeFileSystem, 'moveFile')
      .mockRejectedValue(createNativeError('ENOSPC'));

    await expect(
      files.writePdfExport('record.pdf', HTML),
    ).rejects.toMatchObject({ code: 'FILE_WRITE_FAILED' });
    expect(storedFiles.size).toBe(0);
  });
});
