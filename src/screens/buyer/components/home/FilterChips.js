import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../../components';
import { useBrowseParams } from '../../../../hooks/useBrowseParams';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';

/** The categories, then a chip for each other filter that hides offers. */
const FilterChips = ({ filters, onChange, onAllergensPress }) => {
  const { t } = useTranslation('browse');
  const { formatAllergens } = useFormatters();
  const categoryOptions = useCategoryOptions();
  const { excludedAllergens = [] } = useBrowseParams();
  const hasAllergenFilter = excludedAllergens.length > 0;

  return (
    <>
      <ChipRow
        label={t('filters.category')}
        options={categoryOptions}
        value={filters.category}
        onChange={category => onChange({ category })}
        style={styles.categories}
      />
      {(filters.collectNow || hasAllergenFilter) && (
        <View style={styles.activeFilters}>
          {filters.collectNow && (
            <Chip
              icon="close"
              label={t('filters.collectNow')}
              aria-label={t('filters.removeCollectNow')}
              onPress={() => onChange({ collectNow: false })}
            />
          )}
          {hasAllergenFilter && (
            <Chip
              icon="filter-outline"
              label={t('filters.without', {
                allergens: formatAllergens(excludedAllergens),
              })}
              onPress={onAllergensPress}
              style={styles.allergenChip}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  categories: { marginHorizontal: -spacing.lg },
  activeFilters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  allergenChip: { maxWidth: '100%' },
});

export default FilterChips;
