import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  PagedList,
  SectionTitle,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { spacing } from '../../../../theme';
import { getPageItems } from '../../../../utils/pages';
import ListingRow from './ListingRow';

/** The listings of `group`, under a heading for each pickup day. */
const ListingList = ({
  query,
  group,
  store,
  hasSuggestions,
  onListingPress,
  ...listProps
}) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { timeZone } = store;
  const isStoreActive = store.status === 'active';
  const listings = query.currentData ? getPageItems(query.currentData) : [];

  const renderItem = ({ item, index }) => {
    const day = formatDay(item.pickupStart, timeZone);
    const isFirstOfDay =
      index === 0 ||
      day !== formatDay(listings[index - 1].pickupStart, timeZone);
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionTitle title={day} />}
        <ListingRow
          listing={item}
          isStoreActive={isStoreActive}
          onPress={onListingPress}
        />
      </View>
    );
  };

  const openEditor = () => navigation.navigate('ListingEditor');
  const empty =
    group === 'current' && hasSuggestions ? (
      <Button
        title={t('list.addOther')}
        variant="text"
        icon="plus"
        onPress={openEditor}
      />
    ) : (
      <EmptyState
        title={t(`list.empty.${group}.title`)}
        message={
          group === 'current' && !isStoreActive
            ? t('list.empty.drafts.message')
            : t(`list.empty.${group}.message`)
        }
        actionTitle={t('list.add')}
        onActionPress={openEditor}
      />
    );

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      empty={empty}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});

export default ListingList;
