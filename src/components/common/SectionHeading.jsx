import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';
import { Typography } from './Typography';

export function SectionHeading({ title, detail }) {
  return (
    <View style={styles.row}>
      <Typography variant="titleMedium" role="heading">
        {title}
      </Typography>
      {detail ? <Caption>{detail}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 6,
  },
});
