import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme';

const Spinner = ({ style }) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  // The native ActivityIndicator ignores aria-label, so a View carries it.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={style}
    >
      <View aria-hidden>
        <ActivityIndicator color={colors.primary} />
      </View>
    </View>
  );
};

export default Spinner;
