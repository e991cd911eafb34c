import { ActionButton } from '../../components/common/ActionButton';
import { StateMessage } from '../../components/common/StateMessage';
import { DetailPage } from '../../components/layout/DetailPage';
import { PageFooter } from '../../components/layout/PageFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ImportErrors } from '../../components/profiles/ImportErrors';
import { ImportPreview } from '../../components/profiles/ImportPreview';
import { UnknownKeysNotice } from '../../components/profiles/UnknownKeysNotice';
import { useProfileImport } from '../../hooks/useProfileActions';
import { describeError } from '../../utils/errorMessages';

/** Shows the parse `result` of a file, or the `error` of reading it. */
export function ImportScreen({ route }) {
  const { error, result = {} } = route.params;
  const { fileName, profile, errors = [], unknownKeys = [] } = result;
  const { pickFile, isPicking, saveImport, isSaving } = useProfileImport();

  const footer = (
    <PageFooter>
      {profile ? (
        <ActionButton
          label="Save profile"
          isBusy={isSaving}
          onPress={() => saveImport(profile)}
        />
      ) : (
        <ActionButton
          icon="file-import-outline"
          label="Choose another file"
          isBusy={isPicking}
          onPress={pickFile}
        />
      )}
    </PageFooter>
  );

  return (
    <DetailPage title="Import profile" subtitle={fileName} footer={footer}>
      <ScrollContent>
        {error && (
          <StateMessage
            icon="file-alert-outline"
            tone="error"
            {...describeError(error)}
          />
        )}
        {errors.length > 0 && <ImportErrors errors={errors} />}
        {unknownKeys.length > 0 && <UnknownKeysNotice keys={unknownKeys} />}
        {profile && <ImportPreview profile={profile} />}
      </ScrollContent>
    </DetailPage>
  );
}
