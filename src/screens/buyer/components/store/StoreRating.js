import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

const StoreRating = ({ store }) => {
  const { t } = useTranslation('browse');
  const { formatNumber } = useFormatters();
  const { ratingAverage, ratingCount: count } = store;

  if (count === 0) {
    return (
      <AppText variant="secondary" color="mutedText">
        {t('store.noRatings')}
      </AppText>
    );
  }
  const average = formatNumber(ratingAverage, ONE_DECIMAL);
  return (
    <View
      accessible
      role="img"
      aria-label={t('store.rating', { average, count })}
      style={styles.row}
    >
      <Icon name="star" size={16} color="star" />
      <AppText variant="secondary" color="mutedText">
        {average} ({formatNumber(count)})
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

export default StoreRating;
