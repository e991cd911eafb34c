import { string } from 'yup';
import { usePasscodeRequest } from '../../hooks/useConnection';
import { getDeviceName } from '../../utils/formatDevice';
import { TextPromptDialog } from '../common/TextPromptDialog';

const PASSCODE_SCHEMA = string().trim().required('Enter the passcode');

const INSTRUCTIONS_BY_SCOPE = {
  connection: 'Enter its passcode to connect.',
  settings: 'Enter its settings passcode to continue.',
};

export function PasscodeDialog() {
  const { request, device, submitPasscode } = usePasscodeRequest();
  return (
    request && (
      <TextPromptDialog
        key={request.id}
        title="This device is locked"
        body={`${getDeviceName(device)} is protected. ${INSTRUCTIONS_BY_SCOPE[request.scope]}`}
        label="Passcode"
        hint="Used for this connection only, never saved"
        warning={request.isRetry && 'That passcode was not accepted'}
        schema={PASSCODE_SCHEMA}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        submitLabel="Unlock"
        onSubmit={submitPasscode}
        onCancel={() => submitPasscode(null)}
      />
    )
  );
}
