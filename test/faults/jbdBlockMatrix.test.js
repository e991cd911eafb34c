import { JBD_BLOCK_FAMILY } from '../support/writableFamilies';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JBD_BLOCK_FAMILY);
