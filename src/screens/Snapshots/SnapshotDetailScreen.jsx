import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconAction } from '../../components/common/IconAction';
import { MenuSheet } from '../../components/common/MenuSheet';
import { PendingQuery } from '../../components/common/PendingQuery';
import { DetailPage } from '../../components/layout/DetailPage';
import { PageFooter } from '../../components/layout/PageFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SnapshotNote } from '../../components/snapshots/SnapshotNote';
import { StoredReading } from '../../components/status/StoredReading';
import { useSnapshot } from '../../hooks/useSnapshots';
import { formatDayAndTime } from '../../utils/formatDate';

export function SnapshotDetailScreen({ route }) {
  const { query, snapshot, deviceName, saveNote, shareAs, deleteAndClose } =
    useSnapshot(route.params.snapshotId);
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (!snapshot) {
    return (
      <DetailPage title="Snapshot">
        <PendingQuery query={query} />
      </DetailPage>
    );
  }

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    deleteAndClose();
  }

  const formatItems = [
    {
      title: 'CSV',
      subtitle: 'For a spreadsheet',
      tile: { icon: 'file-table-outline' },
      onPress: () => shareAs('csv'),
    },
    {
      title: 'JSON',
      subtitle: 'For other software',
      tile: { icon: 'code-json' },
      onPress: () => shareAs('json'),
    },
  ];

  return (
    <DetailPage
      title="Snapshot"
      subtitle={`${deviceName} · ${formatDayAndTime(snapshot.takenAt)}`}
      actions={
        <IconAction
          icon="trash-can-outline"
          label="Delete snapshot"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        <PageFooter>
          <ActionButton
            icon="share-variant-outline"
            label="Share"
            onPress={() => setIsChoosingFormat(true)}
          />
        </PageFooter>
      }
    >
      <ScrollContent>
        <SnapshotNote note={snapshot.note} onSave={saveNote} />
        <StoredReading status={snapshot} />
      </ScrollContent>
      {isChoosingFormat && (
        <MenuSheet
          title="Share as"
          items={formatItems}
          onDismiss={() => setIsChoosingFormat(false)}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this snapshot?"
          body="Its readings, and any alarm event that it recorded, will be removed for good."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </DetailPage>
  );
}
