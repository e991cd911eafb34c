import { CHEMISTRY_NAMES } from '../../domain/chemistry';
import { SegmentedControl } from '../common/SegmentedControl';
import { useEditor } from './EditorProvider';

const OPTIONS = CHEMISTRY_NAMES.map(name => ({ value: name, label: name }));

export function ChemistryField() {
  const { form } = useEditor();
  return (
    <SegmentedControl
      label="Chemistry"
      options={OPTIONS}
      value={form.draft.chemistry}
      onChange={form.setChemistry}
    />
  );
}
