import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
};

export function createHapticsAdapter() {
  return { trigger: type => HapticFeedback.trigger(FEEDBACK_TYPES[type]) };
}
