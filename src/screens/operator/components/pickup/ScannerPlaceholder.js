import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile } from '../../../../components';
import { spacing } from '../../../../theme';

const ScannerPlaceholder = ({ icon, reason, children }) => {
  const { t } = useTranslation('storeOrders');

  return (
    <Card style={styles.card}>
      <IconTile icon={icon} style={styles.icon} />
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
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  icon: { alignSelf: 'center' },
});

export default ScannerPlaceholder;
