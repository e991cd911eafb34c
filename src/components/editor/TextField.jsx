import { FormField } from '../common/FormField';
import { useEditor } from './EditorProvider';

export function TextField({ name, ...fieldProps }) {
  const { form } = useEditor();
  return (
    <FormField
      control={form.control}
      name={name}
      error={form.getVisibleError(name)}
      {...fieldProps}
    />
  );
}
