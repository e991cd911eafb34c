import { StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { SUPPORTED_BOARDS } from '../../bms/registry';
import { BrandMark } from '../../components/common/BrandMark';
import { Caption } from '../../components/common/Caption';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Typography } from '../../components/common/Typography';
import { ValueTable } from '../../components/common/ValueTable';
import { DetailPage } from '../../components/layout/DetailPage';
import { ScrollContent } from '../../components/layout/ScrollContent';

export function AboutScreen() {
  return (
    <DetailPage title="About">
      <ScrollContent>
        <Panel color="header" style={styles.brand}>
          <BrandMark size={120} />
          <Typography variant="headlineSmall" color="onHeader">
            Cellwright
          </Typography>
          <Caption color="headerSecondaryText">{`Version ${version}`}</Caption>
        </Panel>
        <SectionHeading title="Supported boards" />
        <ValueTable
          rows={SUPPORTED_BOARDS.map(({ name, isWritable }) => [
            name,
            isWritable ? 'Read and write' : 'Read only',
          ])}
        />
        <SectionHeading title="Privacy" />
        <Typography color="secondaryText">
          Cellwright works offline and collects nothing. Your data stays on this
          phone, is in no backup, and is deleted with the app, so export the
          profiles that you want to keep.
        </Typography>
        <SectionHeading title="Safety" />
        <Typography color="secondaryText">
          A wrong limit can ruin a battery. Check every value against the cell
          datasheet and the ratings of the BMS, cables and fuse.
        </Typography>
      </ScrollContent>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: 0, paddingBottom: 22 },
});
