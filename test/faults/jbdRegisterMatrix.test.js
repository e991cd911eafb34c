import { JBD_REGISTER_FAMILY } from './families';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JBD_REGISTER_FAMILY);
