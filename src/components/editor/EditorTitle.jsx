import { formatCount } from '../../domain/formatValue';
import { isValidCellCount } from '../../domain/profile/profileFields';
import { joinDetails } from '../../utils/formatText';
import { TitleBar } from '../layout/TitleBar';
import { useEditor } from './EditorProvider';

export function EditorTitle() {
  const { draft, isDirty } = useEditor().form;
  const { name, chemistry, cellCount } = draft;
  const details = [
    chemistry,
    isValidCellCount(cellCount) && formatCount(cellCount, 'cell'),
    isDirty && 'unsaved changes',
  ];
  return (
    <TitleBar title={name || 'New profile'} subtitle={joinDetails(details)} />
  );
}
