import { JK_FAMILY } from './families';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JK_FAMILY, {
  // No pause precedes a retry, so the first late reply always answers it.
  lateReply: [[], []],
  // The board refuses a limit whose release was not stored.
  notStored: Array(2).fill(['READ_BACK_MISMATCH', 'REQUEST_REJECTED']),
});
