import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** A standing explanation under a card or form. A change of state is a Notice. */
const Footnote = ({ children }) => (
  <AppText variant="secondary" color="mutedText" style={styles.footnote}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});

export default Footnote;
