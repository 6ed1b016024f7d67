import { StyleSheet } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import AppText from '../AppText';

/** Shrinks on a narrow screen, where it shares its row with two buttons. */
const HeaderTitle = ({ style, ...textProps }) => {
  const { isNarrow } = useLayoutSize();

  return (
    <AppText
      variant="title"
      color="onHeader"
      style={[isNarrow && styles.narrow, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  narrow: { fontSize: 18, lineHeight: 24 },
});

export default HeaderTitle;
