import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Panel } from './Panel';

/** A panel with a divider between each two children. */
export function RowPanel({ children }) {
  return (
    <Panel style={styles.panel}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2 },
});
