import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, SearchField } from '../../../../components';
import { useBrowseParams } from '../../../../hooks/useBrowseParams';
import { spacing } from '../../../../theme';
import CartButton from '../offers/CartButton';
import PlaceButton from './PlaceButton';

const MAX_QUERY_LENGTH = 100;

const HomeHeader = ({
  filters,
  searchText,
  onSearchTextChange,
  onFiltersPress,
}) => {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const { excludedAllergens } = useBrowseParams();
  const filterCount = [
    filters.category,
    filters.collectNow,
    excludedAllergens?.length,
  ].filter(Boolean).length;

  return (
    <Header
      titleContent={<PlaceButton />}
      actions={
        <>
          <IconButton
            icon="map-outline"
            label={t('home.map')}
            onPress={() => navigation.navigate('StoreMap')}
          />
          <CartButton />
        </>
      }
    >
      <View style={styles.searchRow}>
        <SearchField
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t('home.search')}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.searchField}
        />
        <IconButton
          icon="tune-variant"
          label={
            filterCount > 0
              ? t('filters.active', { count: filterCount })
              : t('filters.title')
          }
          badgeCount={filterCount}
          onPress={onFiltersPress}
        />
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});

export default HomeHeader;
