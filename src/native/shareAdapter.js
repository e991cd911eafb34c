import Share from 'react-native-share';
import { ErrorCode } from '../domain/errors';
import { runWithErrorCode } from './nativeErrors';

// Both platforms percent-decode the URL. Android shares a path without a scheme as text.
function toFileUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createShareAdapter() {
  return {
    shareFile: ({ path, mimeType }) =>
      runWithErrorCode(ErrorCode.SHARE_FAILED, async () => {
        await Share.open({
          url: toFileUrl(path),
          type: mimeType,
          failOnCancel: false,
        });
      }),
  };
}
