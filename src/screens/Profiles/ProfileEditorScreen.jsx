import { EditorFooter } from '../../components/editor/EditorFooter';
import { EditorProvider } from '../../components/editor/EditorProvider';
import { EditorSection } from '../../components/editor/EditorSection';
import { EditorTitle } from '../../components/editor/EditorTitle';
import { OriginNotice } from '../../components/editor/OriginNotice';
import { SectionTabs } from '../../components/editor/SectionTabs';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { Page } from '../../components/layout/Page';
import { GROUPS } from '../../domain/parameters';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSectionScroll } from '../../hooks/useSectionScroll';

const GROUP_IDS = GROUPS.map(({ id }) => id);

export function ProfileEditorScreen({ route }) {
  const profileId = route.params?.profileId;
  const sections = useSectionScroll(GROUP_IDS);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <EditorProvider profileId={profileId}>
      <Page
        footer={
          <EditorFooter
            isCompact={isKeyboardOpen}
            onShowSection={sections.scrollToSection}
          />
        }
      >
        <ContentColumn>
          <EditorTitle />
        </ContentColumn>
        {!isKeyboardOpen && (
          <SectionTabs
            activeId={sections.activeId}
            onSelect={sections.scrollToSection}
          />
        )}
        <FormScrollView
          ref={sections.scrollRef}
          onScroll={sections.handleScroll}
        >
          <OriginNotice profileId={profileId} />
          {GROUPS.map(group => (
            <EditorSection
              key={group.id}
              group={group}
              onLayout={event =>
                sections.setSectionLayout(group.id, event.nativeEvent.layout)
              }
            />
          ))}
        </FormScrollView>
      </Page>
    </EditorProvider>
  );
}
