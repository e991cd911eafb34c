import { useTempUnit } from '../../hooks/useSettings';
import { PARTIAL_SETTINGS_MESSAGE } from '../../utils/errorMessages';
import { describePlanIssue } from '../../utils/planMessages';
import { Footnote } from '../common/Footnote';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { SettingTable } from '../common/SettingTable';
import { ChangeList } from './ChangeList';
import { OmittedParamsNotice } from './OmittedParamsNotice';
import { WarningList } from './WarningList';

export function PlanReview({ review }) {
  const { plan, targetSettings } = review;
  const tempUnit = useTempUnit();

  if (plan.errors.length > 0) {
    return (
      <>
        <SectionHeading title="Transfer refused" detail="Nothing was written" />
        {plan.errors.map((error, index) => (
          <Notice
            key={index}
            tone="error"
            {...describePlanIssue(error, tempUnit)}
          />
        ))}
      </>
    );
  }

  const { omittedKeys, requestedValues } = targetSettings;
  const hasChanges = plan.changes.length > 0;
  return (
    <>
      {!plan.opensWrite && (
        <Notice
          tone="success"
          title="This device already matches"
          body="Nothing needs to be written. Verify it to get a log entry and a record."
        />
      )}
      {plan.opensWrite && !hasChanges && (
        <Notice
          tone="warning"
          title={PARTIAL_SETTINGS_MESSAGE.title}
          body="Every value matches, but the last transfer failed and the board may lose them at power-off. Send saves them for good."
        />
      )}
      {plan.warnings.length > 0 && (
        <WarningList
          messages={plan.warnings.map(warning =>
            describePlanIssue(warning, tempUnit),
          )}
        />
      )}
      {hasChanges && (
        <ChangeList plan={plan} requestedValues={requestedValues} />
      )}
      {!hasChanges && (
        <SettingTable keys={plan.matchingKeys} values={targetSettings.values} />
      )}
      <OmittedParamsNotice keys={omittedKeys} />
      {hasChanges && (
        <Footnote
          icon="backup-restore"
          text="The present settings are saved first, so you can restore them."
        />
      )}
    </>
  );
}
