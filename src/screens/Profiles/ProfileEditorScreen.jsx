import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { EditorFooter } from '../../components/editor/EditorFooter';
import { EditorSection } from '../../components/editor/EditorSection';
import { OriginNotice } from '../../components/editor/OriginNotice';
import { SectionTabs } from '../../components/editor/SectionTabs';
import { DetailPage } from '../../components/layout/DetailPage';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { formatCount } from '../../domain/formatValue';
import { GROUPS } from '../../domain/parameters';
import {
  getFieldGroup,
  isValidCellCount,
} from '../../domain/profile/profileFields';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { useSectionScroll } from '../../hooks/useSectionScroll';

const GROUP_IDS = GROUPS.map(({ id }) => id);

function createSubtitle({ draft, isDirty }) {
  const { chemistry, cellCount } = draft;
  return [
    chemistry,
    isValidCellCount(cellCount) && formatCount(cellCount, 'cell'),
    isDirty && 'unsaved changes',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ProfileEditorScreen({ route }) {
  const { profile, form, saveAndClose, saveAndTransfer } = useProfileEditor(
    route.params?.profileId,
  );
  const sections = useSectionScroll(GROUP_IDS);
  const isKeyboardOpen = useKeyboardHeight() > 0;

  function showFirstError() {
    const invalidIds = form.invalidKeys.map(getFieldGroup);
    sections.scrollToSection(GROUP_IDS.find(id => invalidIds.includes(id)));
  }

  const footer = (
    <EditorFooter
      errorCount={form.invalidKeys.length}
      isCompact={isKeyboardOpen}
      onShowError={showFirstError}
      onTransfer={saveAndTransfer}
      onSave={saveAndClose}
    />
  );

  return (
    <DetailPage
      title={form.draft.name || 'New profile'}
      subtitle={createSubtitle(form)}
      footer={footer}
    >
      {!isKeyboardOpen && (
        <SectionTabs
          activeId={sections.activeId}
          invalidIds={form.invalidKeys
            .filter(form.getVisibleError)
            .map(getFieldGroup)}
          onSelect={sections.scrollToSection}
        />
      )}
      <FormScrollView ref={sections.scrollRef} onScroll={sections.handleScroll}>
        <OriginNotice profile={profile} />
        {GROUPS.map(group => (
          <EditorSection
            key={group.id}
            form={form}
            group={group}
            onLayout={event =>
              sections.setSectionOffset(group.id, event.nativeEvent.layout.y)
            }
          />
        ))}
      </FormScrollView>
      <UnsavedChangesGuard hasChanges={form.isDirty} />
    </DetailPage>
  );
}
