import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import ChipGroup from './ChipGroup';

/** A ChipGroup on one line that scrolls to the screen's edges. */
const ChipRow = ({ style, children, ...groupProps }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.scroll, style]}
    contentContainerStyle={styles.content}
  >
    {children}
    <ChipGroup {...groupProps} style={styles.group} />
  </ScrollView>
);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexWrap: 'nowrap' },
});

export default ChipRow;
