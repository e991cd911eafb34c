import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { formatError } from '../../utils/errorMessages';
import { DialogFrame } from './DialogFrame';
import { FormField } from './FormField';
import { Typography } from './Typography';

/**
 * Asks for one text. If `onSubmit(text)` rejects, the error appears below the
 * field and the text stays.
 */
export function TextPromptDialog({
  title,
  body,
  schema,
  initialText = '',
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}) {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(object({ text: schema })),
    mode: 'onChange',
  });

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
    } catch (error) {
      setError('text', { message: formatError(error) });
    }
  });

  return (
    <DialogFrame
      title={title}
      onDismiss={onCancel}
      actions={[
        { label: 'Cancel', onPress: onCancel },
        { label: submitLabel, onPress: submitText },
      ]}
    >
      <Typography color="secondaryText">{body}</Typography>
      <FormField
        autoFocus
        control={control}
        name="text"
        error={formState.errors.text?.message}
        surfaceColor="sheet"
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </DialogFrame>
  );
}
