import { StyleSheet, View } from 'react-native';
import { GROUP_ICONS } from '../../config/groupIcons';
import {
  MAX_NOTES_LENGTH,
  NUMBER_FIELDS,
} from '../../domain/profile/profileFields';
import { MAX_NAME_LENGTH } from '../../domain/profile/profileName';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';
import { ChemistryField } from './ChemistryField';
import { FillButton } from './FillButton';
import { NumberField } from './NumberField';
import { TextField } from './TextField';

export function EditorSection({ group, onLayout }) {
  const isPackSection = group.id === 'pack';
  return (
    <View style={styles.section} onLayout={onLayout}>
      <View style={styles.heading}>
        <IconTile icon={GROUP_ICONS[group.id]} />
        <Typography variant="titleMedium" role="heading">
          {group.title}
        </Typography>
      </View>
      {isPackSection && (
        <TextField
          name="name"
          label="Name"
          hint={`1 to ${MAX_NAME_LENGTH} characters`}
        />
      )}
      {isPackSection && <ChemistryField />}
      {NUMBER_FIELDS.filter(field => field.group === group.id).map(field => (
        <NumberField key={field.key} field={field} />
      ))}
      {isPackSection && (
        <TextField
          multiline
          name="notes"
          label="Notes"
          hint={`Optional · up to ${MAX_NOTES_LENGTH} characters`}
        />
      )}
      <FillButton groupId={group.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
