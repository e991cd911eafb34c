import { formatCount } from '../../domain/formatValue';
import { getNumberField } from '../../domain/profile/profileFields';
import { Notice } from '../common/Notice';
import { RowPanel } from '../common/RowPanel';
import { ThemedIcon } from '../common/ThemedIcon';
import { ValueRow } from '../common/ValueRow';

/** Names a field as the editor does and as the file does. */
function getFieldTitle(field) {
  const label = getNumberField(field)?.label;
  return label ? `${label} (${field})` : (field ?? 'The file');
}

export function ImportErrors({ errors }) {
  return (
    <>
      <Notice
        tone="error"
        title="This file cannot be imported"
        body={`It has ${formatCount(errors.length, 'problem')}. Nothing was saved.`}
      />
      <RowPanel>
        {errors.map(({ field, message }, index) => (
          <ValueRow
            key={index}
            leading={<ThemedIcon icon="alert-circle" color="error" />}
            label={getFieldTitle(field)}
            caption={`${message}.`}
          />
        ))}
      </RowPanel>
    </>
  );
}
