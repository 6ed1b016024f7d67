import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../../theme';

const STEP_NUMBERS = [1, 2];

/** Decorative: the header's subtitle names the step. */
const SetupProgress = ({ stepNumber }) => {
  const { colors } = useTheme();

  return (
    <View style={styles.steps}>
      {STEP_NUMBERS.map(number => (
        <View
          key={number}
          style={[
            styles.step,
            {
              backgroundColor:
                number <= stepNumber ? colors.onHeader : colors.headerOutline,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: 2 },
});

export default SetupProgress;
