import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  PagedList,
  Screen,
  SectionTitle,
  SegmentedTabs,
  SkeletonList,
} from '../../components';
import { useBuyerOrders } from '../../hooks/useBuyerOrders';
import { spacing } from '../../theme';
import { sortOpenOrders } from '../../utils/orderProgress';
import { getPageItems } from '../../utils/pages';
import BuyerOrderCard from './components/orders/BuyerOrderCard';

const GROUPS = ['active', 'past'];

const OrdersScreen = ({ navigation }) => {
  const { t } = useTranslation('orders');
  const [group, setGroup] = useState('active');
  const ordersQuery = useBuyerOrders(group);
  const isActiveGroup = group === 'active';
  const loadedOrders = ordersQuery.data ? getPageItems(ordersQuery.data) : [];
  const orders = isActiveGroup ? sortOpenOrders(loadedOrders) : loadedOrders;

  const renderOrder = ({ item: order, index }) => (
    <>
      {isActiveGroup && order.status !== orders[index - 1]?.status && (
        <SectionTitle
          title={t(`list.sections.${order.status}`)}
          style={styles.sectionTitle}
        />
      )}
      <BuyerOrderCard order={order} />
    </>
  );

  return (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      offlineMessage={t('list.offline')}
      headerContent={
        <SegmentedTabs
          options={GROUPS.map(value => ({
            value,
            label: t(`list.groups.${value}`),
          }))}
          value={group}
          onChange={setGroup}
        />
      }
    >
      <PagedList
        key={group}
        query={ordersQuery}
        data={orders}
        renderItem={renderOrder}
        skeleton={<SkeletonList variant="card" />}
        empty={
          <EmptyState
            title={t(`list.empty.${group}.title`)}
            message={t(`list.empty.${group}.message`)}
            actionTitle={t('list.browse')}
            onActionPress={() => navigation.navigate('Home')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  sectionTitle: { marginBottom: spacing.sm },
});

export default OrdersScreen;
