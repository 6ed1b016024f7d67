import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Presents its children to a screen reader as one loading indicator. */
const LoadingView = viewProps => {
  const { t } = useTranslation('common');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      {...viewProps}
    />
  );
};

export default LoadingView;
