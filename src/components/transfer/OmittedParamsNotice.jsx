import { formatLabels } from '../../utils/planMessages';
import { Notice } from '../common/Notice';

export function OmittedParamsNotice({ keys }) {
  return (
    keys.length > 0 && (
      <Notice
        icon="minus-circle"
        title="Not applied"
        body={formatLabels(keys)}
      />
    )
  );
}
