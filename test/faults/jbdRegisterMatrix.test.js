import { JBD_REGISTER_FAMILY } from '../support/writableFamilies';
import { defineFaultMatrix } from './faultMatrix';

defineFaultMatrix(JBD_REGISTER_FAMILY);
