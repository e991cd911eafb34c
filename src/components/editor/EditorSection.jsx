import { StyleSheet, View } from 'react-native';
import { GROUP_ICONS } from '../../config/groupIcons';
import { CHEMISTRY_NAMES } from '../../domain/chemistry';
import {
  getFieldGroup,
  MAX_NOTES_LENGTH,
  NUMBER_FIELDS,
} from '../../domain/profile/profileFields';
import { MAX_NAME_LENGTH } from '../../domain/profile/profileName';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';
import { IconTile } from '../common/IconTile';
import { SegmentedControl } from '../common/SegmentedControl';
import { Typography } from '../common/Typography';
import { NumberField } from './NumberField';

const CHEMISTRY_OPTIONS = CHEMISTRY_NAMES.map(name => ({
  value: name,
  label: name,
}));

export function EditorSection({ form, group, onLayout }) {
  const isPackSection = group.id === 'pack';
  const canFill = form.suggestedKeys.some(
    key => getFieldGroup(key) === group.id,
  );
  return (
    <View style={styles.section} onLayout={onLayout}>
      <View style={styles.heading}>
        <IconTile icon={GROUP_ICONS[group.id]} />
        <Typography variant="titleMedium" role="heading">
          {group.title}
        </Typography>
      </View>
      {isPackSection && (
        <>
          <FormField
            control={form.control}
            name="name"
            label="Name"
            error={form.getVisibleError('name')}
            hint={`1 to ${MAX_NAME_LENGTH} characters`}
          />
          <SegmentedControl
            label="Chemistry"
            options={CHEMISTRY_OPTIONS}
            value={form.draft.chemistry}
            onChange={form.setChemistry}
          />
        </>
      )}
      {NUMBER_FIELDS.filter(field => field.group === group.id).map(field => (
        <NumberField key={field.key} form={form} field={field} />
      ))}
      {isPackSection && (
        <FormField
          multiline
          control={form.control}
          name="notes"
          label="Notes"
          error={form.getVisibleError('notes')}
          hint={`Optional · up to ${MAX_NOTES_LENGTH} characters`}
        />
      )}
      {canFill && (
        <ActionButton
          variant="text"
          icon="auto-fix"
          label="Fill empty fields from the template"
          onPress={form.fillEmptyFields}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
