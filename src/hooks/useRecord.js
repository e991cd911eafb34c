import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { recordDetailsSchema } from '../domain/transfer/recordDetails';
import { findRecordDetails } from '../domain/transfer/transferLog';
import { useTransferLogsQuery } from '../store/queries/transferLogQueries';
import { saveRecordDetails, shareRecord } from '../store/thunks/shareThunks';
import { toggleItem } from '../utils/toggleItem';
import { useAction } from './useAction';
import { useBatch } from './useBatch';

/** Loads the logs of a record. The packs of one batch share their site details. */
export function useRecordLogs(logIds) {
  const batch = useBatch();
  const belongsToBatch = logIds.some(id => batch.logIds.includes(id));
  const query = useTransferLogsQuery(
    belongsToBatch ? [...batch.logIds, ...logIds] : logIds,
  );
  const logs = query.data?.filter(({ id }) => logIds.includes(id));
  return {
    query,
    logs,
    storedDetails:
      logs && (findRecordDetails(logs) ?? findRecordDetails(query.data)),
  };
}

export function useRecordForm(logs, storedDetails) {
  const [runAction, isBusy] = useAction();
  const [excludedIds, setExcludedIds] = useState([]);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: storedDetails ?? recordDetailsSchema.getDefault(),
    resolver: yupResolver(recordDetailsSchema),
    mode: 'onChange',
  });
  // Details that the form did not start from were never shown, so they are kept.
  const [preservedIds] = useState(() =>
    logs
      .filter(
        log =>
          log.recordDetails && !shallowEqual(log.recordDetails, storedDetails),
      )
      .map(({ id }) => id),
  );
  const includedLogs = logs.filter(({ id }) => !excludedIds.includes(id));

  const saveAndShare = handleSubmit(async recordDetails => {
    const logIds = includedLogs
      .map(({ id }) => id)
      .filter(id => !preservedIds.includes(id));
    const { isSuccess } = await runAction(
      saveRecordDetails({ logIds, recordDetails }),
    );
    if (isSuccess) {
      reset(getValues());
      const savedLogs = includedLogs.map(log =>
        logIds.includes(log.id) ? { ...log, recordDetails } : log,
      );
      await runAction(shareRecord({ logs: savedLogs, recordDetails }));
    }
  });

  return {
    control,
    errors: formState.errors,
    isDirty: formState.isDirty,
    isBusy,
    includedLogs,
    toggleLog: id => setExcludedIds(toggleItem(excludedIds, id)),
    saveAndShare,
  };
}
