import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/formatValue';
import { listRequiredConfirmations } from '../../domain/transfer/transferPlan';
import { ActionButton } from '../common/ActionButton';
import { CheckRow } from '../common/CheckRow';

const PROFILE_ERROR_TYPES = ['invalidProfile', 'outOfRange', 'orderConflict'];

export function ReviewActions({ transfer }) {
  const navigation = useNavigation();
  const { review, profile, confirmations } = transfer;
  const { plan, targetSettings } = review;

  // Unsupported parameters come last, so they are first only if nothing else blocks.
  const [firstError] = plan.errors;
  if (firstError?.type === 'unsupported') {
    const { keys } = firstError;
    return (
      <ActionButton
        label={`Leave out ${formatCount(keys.length, 'parameter')}`}
        onPress={() => transfer.omitParams(keys)}
      />
    );
  }
  if (PROFILE_ERROR_TYPES.includes(firstError?.type)) {
    return (
      <ActionButton
        icon="pencil-outline"
        label="Edit profile"
        onPress={() =>
          navigation.popTo('ProfileEditor', { profileId: profile.id })
        }
      />
    );
  }
  if (firstError) {
    return (
      <ActionButton
        variant="outlined"
        label="Close"
        onPress={navigation.goBack}
      />
    );
  }

  const confirmationLabels = {
    chemistry: `I checked that the cells are ${targetSettings.chemistry}`,
    changes: 'I confirm these protection changes',
  };
  return (
    <>
      {listRequiredConfirmations(plan).map(name => (
        <CheckRow
          key={name}
          label={confirmationLabels[name]}
          isChecked={Boolean(confirmations[name])}
          onToggle={() => transfer.toggleConfirmation(name)}
        />
      ))}
      <ActionButton
        icon={plan.opensWrite ? 'send' : 'check-decagram-outline'}
        label={plan.opensWrite ? 'Send' : 'Verify'}
        disabled={!transfer.canSend}
        onPress={transfer.send}
      />
    </>
  );
}
