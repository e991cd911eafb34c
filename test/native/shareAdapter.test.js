import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { createShareAdapter } from '../../src/native/shareAdapter';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: '/exports/pack 1.csv', mimeType: 'text/csv' };
const share = createShareAdapter();

test('opens the share sheet with the options for a local file', async () => {
  await share.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///exports/pack%201.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test.each([
  '/exports/电池 🔋.csv',
  '/exports/بطارية.csv',
  '/exports/80% #3?.csv',
])('the URL of %s decodes to that path', async path => {
  await share.shareFile({ ...FILE, path });

  expect(fileURLToPath(Share.open.mock.lastCall[0].url)).toBe(path);
});

test('reports a failure as SHARE_FAILED', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));

  await expect(share.shareFile(FILE)).rejects.toMatchObject({
    code: 'SHARE_FAILED',
  });
});
