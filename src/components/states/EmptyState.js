import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Mascot from '../mascot/Mascot';

const MAX_CIRCLE_SIZE = 210;

const EmptyState = ({
  pose = 'empty',
  title,
  message,
  actionTitle,
  onActionPress,
  style,
  children,
}) => {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const circleSize = Math.min(MAX_CIRCLE_SIZE, windowHeight / 4);

  return (
    <View style={[styles.state, style]}>
      <View
        style={[
          styles.circle,
          {
            width: circleSize,
            height: circleSize,
            backgroundColor: colors.primaryContainer,
          },
        ]}
      >
        <Mascot pose={pose} size={circleSize * 0.82} />
      </View>
      <AppText variant="headline" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      ) : null}
      {actionTitle ? (
        <Button
          title={actionTitle}
          onPress={onActionPress}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: spacing.xxl,
    paddingTop: spacing.sm,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: MAX_CIRCLE_SIZE / 2,
  },
  action: { marginTop: spacing.md },
});

export default EmptyState;
