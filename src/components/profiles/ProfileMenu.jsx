import { MenuSheet } from '../common/MenuSheet';

export function ProfileMenu({ profile, actions, onDelete, onDismiss }) {
  const items = [
    {
      title: 'Duplicate',
      subtitle: 'Start a new profile from this one',
      tile: { icon: 'content-copy' },
      onPress: () => actions.duplicateProfile(profile),
    },
    {
      title: 'Export',
      subtitle: 'Save it as a .json file',
      tile: { icon: 'file-export-outline' },
      onPress: () => actions.exportProfile(profile),
    },
    {
      title: 'Share',
      subtitle: 'Send the file to a colleague',
      tile: { icon: 'share-variant-outline' },
      onPress: () => actions.shareProfile(profile),
    },
    {
      title: 'Delete',
      subtitle: 'Remove it from this phone',
      tile: { icon: 'trash-can-outline', tone: 'error' },
      onPress: () => onDelete(profile),
    },
  ];
  return <MenuSheet title={profile.name} items={items} onDismiss={onDismiss} />;
}
