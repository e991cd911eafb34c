import { useCallback, useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { StateMessage } from '../../components/common/StateMessage';
import { CardList } from '../../components/layout/CardList';
import { FloatingAction } from '../../components/layout/FloatingAction';
import { Page } from '../../components/layout/Page';
import { LibraryHeader } from '../../components/profiles/LibraryHeader';
import { ProfileCard } from '../../components/profiles/ProfileCard';
import { ProfileMenu } from '../../components/profiles/ProfileMenu';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useProfiles } from '../../hooks/useProfiles';

export function ProfileLibraryScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState('date');
  const [menuProfile, setMenuProfile] = useState(null);
  const [profileToDelete, setProfileToDelete] = useState(null);
  const { profiles, totalCount } = useProfiles(sortOrder, searchText);
  const actions = useProfileActions();
  const openEditor = useCallback(
    profile => navigation.navigate('ProfileEditor', { profileId: profile?.id }),
    [navigation],
  );

  // A search would hide a profile that has just been added.
  useEffect(() => setSearchText(''), [totalCount]);

  function confirmDeletion() {
    actions.deleteProfile(profileToDelete);
    setProfileToDelete(null);
  }

  const emptyState =
    totalCount === 0 ? (
      <StateMessage
        icon="tune-variant"
        body="No profiles yet. Create one or import a file."
      />
    ) : (
      <StateMessage
        icon="magnify"
        title="No matching profile"
        body="No profile has that in its name."
        action={{
          label: 'Clear search',
          variant: 'outlined',
          onPress: () => setSearchText(''),
        }}
      />
    );

  return (
    <Page
      isBranded
      floatingAction={
        <FloatingAction icon="plus" label="New" onPress={openEditor} />
      }
    >
      <CardList
        header={
          <LibraryHeader
            totalCount={totalCount}
            matchCount={profiles.length}
            searchText={searchText}
            onSearch={setSearchText}
            sortOrder={sortOrder}
            onSort={setSortOrder}
          />
        }
        items={profiles}
        renderCard={profile => (
          <ProfileCard
            profile={profile}
            onOpen={openEditor}
            onOpenMenu={setMenuProfile}
          />
        )}
        emptyState={emptyState}
      />
      {menuProfile && (
        <ProfileMenu
          profile={menuProfile}
          actions={actions}
          onDelete={setProfileToDelete}
          onDismiss={() => setMenuProfile(null)}
        />
      )}
      {profileToDelete && (
        <ConfirmDialog
          title="Delete this profile?"
          body={`${profileToDelete.name} will be removed for good. Its transfer logs are kept.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setProfileToDelete(null)}
        />
      )}
    </Page>
  );
}
