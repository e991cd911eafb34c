import { memo } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/formatValue';
import { validateProfile } from '../../domain/profile/profileSchema';
import { formatDay } from '../../utils/formatDate';
import { formatErrorCount } from '../../utils/formatText';
import { IconAction } from '../common/IconAction';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ThemedIcon } from '../common/ThemedIcon';

export const ProfileCard = memo(function ProfileCardView({
  profile,
  onOpen,
  onOpenMenu,
}) {
  const errorCount = Object.keys(validateProfile(profile)).length;
  const isValid = errorCount === 0;
  const summary = `${formatCount(profile.cellCount, 'cell')} · modified ${formatDay(profile.updatedAt)}`;
  return (
    <ListCard
      leading={<IconTile text={profile.chemistry} />}
      title={profile.name}
      subtitle={
        isValid ? summary : `${summary}\n${formatErrorCount(errorCount)}`
      }
      trailing={
        <View role="img" aria-label={isValid ? 'Valid' : 'Not valid'}>
          <ThemedIcon
            icon={isValid ? 'check-circle' : 'alert-circle'}
            color={isValid ? 'success' : 'error'}
            size={20}
          />
        </View>
      }
      action={
        <IconAction
          icon="dots-vertical"
          label={`Actions for ${profile.name}`}
          color="secondaryText"
          onPress={() => onOpenMenu(profile)}
        />
      }
      onPress={() => onOpen(profile)}
      onLongPress={() => onOpenMenu(profile)}
    />
  );
});
