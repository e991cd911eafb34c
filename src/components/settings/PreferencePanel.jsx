import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../../config/theme';
import { CardContent } from '../common/CardContent';
import { IconTile } from '../common/IconTile';
import { Panel } from '../common/Panel';
import { SegmentedControl } from '../common/SegmentedControl';

export function PreferencePanel({ icon, title, description, ...controlProps }) {
  return (
    <Panel style={styles.panel}>
      <CardContent
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={description}
      />
      <View style={styles.control}>
        <SegmentedControl
          label={title}
          trackColor="background"
          {...controlProps}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  control: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
