import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components';
import MascotCircle from '../../../../components/mascot/MascotCircle';
import { spacing } from '../../../../theme';

/** Precedes the first message of a user's conversation. */
const ThreadIntroduction = () => {
  const { t } = useTranslation('support');

  return (
    <View style={styles.introduction}>
      <MascotCircle pose="base" size={96} color="primaryContainer" />
      <AppText variant="secondary" color="mutedText" align="center">
        {t('thread.introduction')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
});

export default ThreadIntroduction;
