import { createContext, useContext } from 'react';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';

const EditorContext = createContext(null);

export function useEditor() {
  return useContext(EditorContext);
}

/** Holds the form, so that a keystroke renders only the callers of `useEditor`. */
export function EditorProvider({ profileId, children }) {
  const editor = useProfileEditor(profileId);
  return (
    <EditorContext value={editor}>
      {children}
      <UnsavedChangesGuard hasChanges={editor.form.isDirty} />
    </EditorContext>
  );
}
