import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/formatValue';
import { useProfiles } from '../../hooks/useProfiles';
import { MenuSheet } from '../common/MenuSheet';

export function ProfilePicker({ onSelect, onDismiss }) {
  const navigation = useNavigation();
  const { profiles } = useProfiles('date');
  if (profiles.length === 0) {
    const newProfileItem = {
      title: 'New profile',
      subtitle: 'Start from a template',
      tile: { icon: 'plus' },
      onPress: () => navigation.navigate('ProfileEditor'),
    };
    return (
      <MenuSheet
        title="No profiles yet"
        items={[newProfileItem]}
        onDismiss={onDismiss}
      />
    );
  }
  const items = profiles.map(({ id, name, chemistry, cellCount }) => ({
    title: name,
    subtitle: formatCount(cellCount, 'cell'),
    tile: { text: chemistry },
    onPress: () => onSelect(id),
  }));
  return (
    <MenuSheet title="Choose a profile" items={items} onDismiss={onDismiss} />
  );
}
