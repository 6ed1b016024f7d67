import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../../theme';

const MIN_COLUMN_WIDTH = 116;

/** Equal columns, which stack when the font scale makes them too narrow. */
const FieldRow = ({ minColumnWidth = MIN_COLUMN_WIDTH, children }) => {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexBasis: minColumnWidth * fontScale };

  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.column, columnStyle]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
