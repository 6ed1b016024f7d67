import { Animated, StyleSheet, View } from 'react-native';

import { AppText, Card, Mascot } from '../../../../components';
import { useAnimatedTransition } from '../../../../hooks/useAnimatedTransition';
import { useTheme } from '../../../../theme';

const SuccessCard = ({ title, message, isCompact = false }) => {
  const { colors } = useTheme();
  const progress = useAnimatedTransition(1, 0, { durationMs: 700 });
  const align = isCompact ? undefined : 'center';
  const animate = outputRange =>
    progress.interpolate({ inputRange: [0, 0.7, 1], outputRange });

  return (
    <Card
      style={[
        styles.card,
        isCompact && styles.compact,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Animated.View
        style={{
          transform: [
            { scale: animate([0.3, 1.2, 1]) },
            { rotate: animate(['-20deg', '8deg', '0deg']) },
          ],
        }}
      >
        <Mascot pose="success" size={isCompact ? 60 : 140} />
      </Animated.View>
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'sectionTitle' : 'headline'}
          color="primary"
          align={align}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color="primary" align={align}>
          {message}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 0 },
  compact: { flexDirection: 'row', paddingVertical: 8 },
  texts: { flexShrink: 1, gap: 2 },
});

export default SuccessCard;
