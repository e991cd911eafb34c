import { formatCount } from '../../domain/formatValue';
import { RECORD_FIELDS } from '../../domain/transfer/recordDetails';
import { useRecordForm } from '../../hooks/useRecord';
import { ActionButton } from '../common/ActionButton';
import { Footnote } from '../common/Footnote';
import { FormField } from '../common/FormField';
import { SectionHeading } from '../common/SectionHeading';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { DetailPage } from '../layout/DetailPage';
import { FormScrollView } from '../layout/FormScrollView';
import { PageFooter } from '../layout/PageFooter';
import { LogCard } from './LogCard';

export function RecordForm({ title, logs, storedDetails }) {
  const form = useRecordForm(logs, storedDetails);
  const { includedLogs } = form;
  const hasSeveralLogs = logs.length > 1;

  const footer = (
    <PageFooter>
      <ActionButton
        icon="share-variant-outline"
        label="Share PDF"
        disabled={includedLogs.length === 0}
        isBusy={form.isBusy}
        onPress={form.saveAndShare}
      />
    </PageFooter>
  );

  return (
    <DetailPage
      title={title}
      subtitle={
        hasSeveralLogs
          ? formatCount(includedLogs.length, 'transfer')
          : logs[0].device.name
      }
      footer={footer}
    >
      <FormScrollView>
        {RECORD_FIELDS.map(({ key, label }) => (
          <FormField
            key={key}
            control={form.control}
            name={key}
            label={label}
            multiline={key === 'notes'}
            error={form.errors[key]?.message}
          />
        ))}
        <Footnote
          icon="file-document-outline"
          text="All fields are optional. The PDF adds the device, every value, the result and the readings."
        />
        {hasSeveralLogs && <SectionHeading title="In this record" />}
        {hasSeveralLogs &&
          logs.map(log => (
            <LogCard
              key={log.id}
              log={log}
              isChecked={includedLogs.includes(log)}
              onPress={() => form.toggleLog(log.id)}
            />
          ))}
      </FormScrollView>
      <UnsavedChangesGuard hasChanges={form.isDirty} />
    </DetailPage>
  );
}
