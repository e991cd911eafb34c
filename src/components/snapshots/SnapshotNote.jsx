import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTextSchema } from '../../domain/textSchema';
import { Caption } from '../common/Caption';
import { IconAction } from '../common/IconAction';
import { Panel } from '../common/Panel';
import { TextPromptDialog } from '../common/TextPromptDialog';
import { Typography } from '../common/Typography';

const NOTE_SCHEMA = createTextSchema(500).trim();

export function SnapshotNote({ note, onSave }) {
  const [isEditing, setIsEditing] = useState(false);

  async function saveNote(text) {
    await onSave(text);
    setIsEditing(false);
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.texts}>
        <Caption>Note</Caption>
        <Typography color={note ? 'text' : 'secondaryText'}>
          {note || 'None yet'}
        </Typography>
      </View>
      <IconAction
        icon="pencil-outline"
        label="Edit note"
        color="primary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptDialog
          multiline
          title="Edit note"
          body="The note is included when you share this snapshot."
          label="Note"
          schema={NOTE_SCHEMA}
          initialText={note}
          submitLabel="Save"
          onSubmit={saveNote}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: 4,
  },
  texts: { flex: 1 },
});
