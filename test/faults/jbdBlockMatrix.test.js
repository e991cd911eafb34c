import { JBD_BLOCK_FAMILY } from './families';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JBD_BLOCK_FAMILY);
