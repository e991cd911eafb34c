import { JK_32S_FAMILY } from '../support/writableFamilies';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JK_32S_FAMILY, {
  // No pause precedes a retry, so the first late reply always answers it.
  lateReply: [[], []],
  // The board refuses a limit whose release was not stored.
  notStored: Array(2).fill(['READ_BACK_MISMATCH', 'REQUEST_REJECTED']),
});
