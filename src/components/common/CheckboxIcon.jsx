import { ThemedIcon } from './ThemedIcon';

export function CheckboxIcon({ isChecked }) {
  return (
    <ThemedIcon
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
    />
  );
}
