import { formatCount } from '../../domain/formatValue';
import { Notice } from '../common/Notice';

const MAX_TEXT_LENGTH = 600;

export function UnknownKeysNotice({ keys }) {
  const text = keys.join(', ');
  return (
    <Notice
      tone="warning"
      title={`${formatCount(keys.length, 'unknown key is', 'unknown keys are')} ignored`}
      body={
        text.length > MAX_TEXT_LENGTH
          ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
          : text
      }
    />
  );
}
