import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { getErrorText } from '../../utils/errorMessages';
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
      setError('text', { message: getErrorText(error) });
    }
  });

  return (
    <DialogFrame
      title={title}
      // Android's Back also closes the keyboard, so it never discards typed text.
      onDismiss={formState.isDirty ? Keyboard.dismiss : onCancel}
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
