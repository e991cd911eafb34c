import { formatOptionalSetting } from '../../domain/formatValue';
import { getSetting } from '../../domain/parameters';
import { listLogRows } from '../../domain/transfer/transferLog';
import { useTempUnit } from '../../hooks/useSettings';
import { OUTCOME_STYLES } from '../../utils/logOutcomes';
import { Caption } from '../common/Caption';
import { RowPanel } from '../common/RowPanel';
import { SectionHeading } from '../common/SectionHeading';
import { Typography } from '../common/Typography';
import { ValueRow } from '../common/ValueRow';

export function LogValues({ log }) {
  const tempUnit = useTempUnit();
  return (
    <>
      <SectionHeading title="Values" detail="As read back" />
      <RowPanel>
        {listLogRows(log).map(
          ({ key, before, requested, readBack, outcome }) => {
            const formatValue = value =>
              formatOptionalSetting(key, value, tempUnit);
            const { label, color } = OUTCOME_STYLES[outcome];
            return (
              <ValueRow
                key={key}
                label={getSetting(key).label}
                caption={`Before ${formatValue(before)} · requested ${formatValue(requested)}`}
              >
                <Typography variant="titleSmall">
                  {formatValue(readBack)}
                </Typography>
                <Caption color={color}>{label}</Caption>
              </ValueRow>
            );
          },
        )}
      </RowPanel>
    </>
  );
}
