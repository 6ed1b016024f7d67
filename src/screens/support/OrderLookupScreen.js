import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchSupportOrdersInfiniteQuery } from '../../api';
import {
  EmptyState,
  PagedList,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import SupportOrderCard from './components/orders/SupportOrderCard';

const MAX_QUERY_LENGTH = 254;

const renderOrder = ({ item }) => <SupportOrderCard order={item} />;

const OrderLookupScreen = () => {
  const { t } = useTranslation('storeOrders');
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const ordersQuery = useSearchSupportOrdersInfiniteQuery(query, {
    skip: !query,
  });
  useRefetchOnFocus(ordersQuery);

  const changeText = newText => {
    setText(newText);
    if (!newText) {
      setQuery('');
    }
  };

  // The server matches whole values only, so partial input is not searched.
  const submitQuery = () =>
    query && query === text.trim()
      ? ordersQuery.refetch()
      : setQuery(text.trim());

  return (
    <Screen
      title={t('lookup.title')}
      isScrollable={false}
      headerContent={
        <SearchField
          placeholder={t('lookup.placeholder')}
          value={text}
          inputMode="email"
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={changeText}
          onSubmitEditing={submitQuery}
        />
      }
    >
      {query ? (
        <PagedList
          query={ordersQuery}
          renderItem={renderOrder}
          empty={
            <EmptyState
              title={t('lookup.emptyTitle')}
              message={t('lookup.emptyMessage', { query })}
            />
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            pose="base"
            title={t('lookup.startTitle')}
            message={t('lookup.startMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default OrderLookupScreen;
