import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../../../components';
import MascotCircle from '../../../../components/mascot/MascotCircle';
import { useMascotSize } from '../../../../components/mascot/useMascotSize';
import { spacing } from '../../../../theme';

const POSES = {
  denied: 'base',
  blocked: 'empty',
  unavailable: 'error',
  offline: 'offline',
};
const MASCOT_LAYOUT = {
  minSize: 56,
  maxSize: 180,
  // For the header, the texts, the action, the code field and the tab bar.
  reservedHeight: 540,
};

const ScannerPlaceholder = ({ reason, children }) => {
  const { t } = useTranslation('storeOrders');
  const mascotSize = useMascotSize(MASCOT_LAYOUT);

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
