import { getFieldGroup } from '../../domain/profile/profileFields';
import { ActionButton } from '../common/ActionButton';
import { useEditor } from './EditorProvider';

/** Shows in each group that has an empty field which the template can fill. */
export function FillButton({ groupId }) {
  const { form } = useEditor();
  return (
    form.suggestedKeys.some(key => getFieldGroup(key) === groupId) && (
      <ActionButton
        variant="text"
        icon="auto-fix"
        label="Fill empty fields from the template"
        onPress={form.fillEmptyFields}
      />
    )
  );
}
