import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card } from '../../../../components';
import MascotCircle from '../../../../components/mascot/MascotCircle';
import { spacing } from '../../../../theme';

const POSES = {
  denied: 'base',
  blocked: 'empty',
  unavailable: 'error',
  offline: 'offline',
};
const MAX_MASCOT_SIZE = 180;
const MIN_MASCOT_SIZE = 56;
// Room for the header, the texts, the action, the code field and the tab bar.
const HEIGHT_WITHOUT_MASCOT = 540;

const ScannerPlaceholder = ({ reason, children }) => {
  const { t } = useTranslation('storeOrders');
  const { height, fontScale } = useWindowDimensions();
  const mascotSize = Math.min(
    MAX_MASCOT_SIZE,
    Math.max(MIN_MASCOT_SIZE, height / fontScale - HEIGHT_WITHOUT_MASCOT),
  );

  return (
    <Card style={styles.card}>
      <MascotCircle
        pose={POSES[reason]}
        size={mascotSize}
        color="primaryContainer"
      />
      <AppText variant="sectionTitle" align="center">
        {t(`scanner.${reason}.title`)}
      </AppText>
      <AppText color="mutedText" align="center">
        {t(`scanner.${reason}.message`)}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});

export default ScannerPlaceholder;
