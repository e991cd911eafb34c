import { createFakeFiles } from '../../dev/adapters/fakeFiles';

function pickBytes(bytes) {
  const files = createFakeFiles();
  files.setNextPick({ name: 'profile.json', bytes: Uint8Array.from(bytes) });
  return files.pickTextFile({ maxBytes: 4 });
}

test('keeps a byte order mark', async () => {
  const { text } = await pickBytes([0xef, 0xbb, 0xbf, 0x31]);

  expect(text).toBe('\uFEFF1');
});

test.each([
  ['FILE_EMPTY', []],
  ['FILE_TOO_LARGE', [1, 2, 3, 4, 5]],
  ['FILE_NOT_UTF8', [0xff, 0xfe]],
])('rejects with %s for bytes %j', async (code, bytes) => {
  await expect(pickBytes(bytes)).rejects.toMatchObject({ code });
});

test('rejects a file name with a path separator', async () => {
  await expect(
    createFakeFiles().writeExport('1/2.json', ''),
  ).rejects.toMatchObject({
    code: 'FILE_WRITE_FAILED',
  });
});
