import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/formatValue';
import { Notice } from '../common/Notice';

export function BatchNotice({ batch }) {
  const navigation = useNavigation();
  const { profile, logIds } = batch;
  return (
    <Notice
      icon="playlist-check"
      title={`${formatCount(logIds.length, 'pack')} verified`}
      body={`Choose the next pack for ${profile.name}.`}
      actions={[
        {
          label: 'Share record',
          disabled: logIds.length === 0,
          onPress: () => navigation.navigate('Record', { logIds }),
        },
        { label: 'Finish', onPress: batch.finishBatch },
      ]}
    />
  );
}
