import { useState } from 'react';
import { formatCount } from '../../domain/formatValue';
import { getSetting, PARAMETER_KEYS } from '../../domain/parameters';
import { formatFieldValue } from '../../domain/profile/profileFields';
import { createUniqueName } from '../../domain/profile/profileName';
import { getProfileWarnings } from '../../domain/profile/profileWarnings';
import { useProfiles } from '../../hooks/useProfiles';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { RowPanel } from '../common/RowPanel';
import { SectionHeading } from '../common/SectionHeading';
import { SettingTable } from '../common/SettingTable';
import { ValueRow } from '../common/ValueRow';

export function ImportPreview({ profile }) {
  const { chemistry, cellCount, capacityAh, notes, params } = profile;
  const { profiles } = useProfiles('date');
  // Taken once: after Save the imported profile would clash with itself.
  const [existingNames] = useState(() => profiles.map(({ name }) => name));
  const name = createUniqueName(profile.name, existingNames);
  return (
    <>
      <RowPanel>
        <ValueRow
          leading={<IconTile text={chemistry} />}
          label={name}
          caption={`${formatCount(cellCount, 'cell')} · ${formatFieldValue('capacityAh', capacityAh)}`}
        />
        {notes ? <ValueRow label="Notes" caption={notes} /> : null}
      </RowPanel>
      {name !== profile.name && (
        <Notice
          title="You already have a profile with this name"
          body="This one is saved as a numbered copy, and yours stays as it is."
        />
      )}
      {Object.entries(getProfileWarnings(profile)).map(([key, message]) => (
        <Notice
          key={key}
          tone="warning"
          title={getSetting(key).label}
          body={`${message}.`}
        />
      ))}
      <SectionHeading title="Protection values" />
      <SettingTable keys={PARAMETER_KEYS} values={params} />
    </>
  );
}
