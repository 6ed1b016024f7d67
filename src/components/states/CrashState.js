import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import ScrollBody from '../layout/ScrollBody';
import EmptyState from './EmptyState';

const CrashState = ({ onRetry }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <ScrollBody style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        pose="error"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        actionTitle={t('actions.retry')}
        onActionPress={onRetry}
      />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default CrashState;
