import { useTranslation } from 'react-i18next';

import { useGetOrderCountsQuery } from '../api';
import { useOwnStore } from '../hooks/useOwnStore';
import MenuScreen from '../screens/account/MenuScreen';
import SalesScreen from '../screens/operator/SalesScreen';
import StoreListingsScreen from '../screens/operator/StoreListingsScreen';
import StoreOrdersScreen from '../screens/operator/StoreOrdersScreen';
import VerifyPickupScreen from '../screens/operator/VerifyPickupScreen';
import {
  SCREEN_OPTIONS,
  Tab,
  createTabOptions,
  renderTabBar,
} from './navigators';

const OperatorTabs = () => {
  const { t } = useTranslation('navigation');
  const { data: store } = useOwnStore();
  const { data: orderCounts } = useGetOrderCountsQuery(store.id);

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="StoreOrders"
        component={StoreOrdersScreen}
        options={createTabOptions(
          t('tabs.orders'),
          'receipt-text',
          orderCounts?.new,
        )}
      />
      <Tab.Screen
        name="StoreListings"
        component={StoreListingsScreen}
        options={createTabOptions(t('tabs.listings'), 'tag')}
      />
      <Tab.Screen
        name="VerifyPickup"
        component={VerifyPickupScreen}
        options={{
          title: t('tabs.verify'),
          tabBarIconName: 'qrcode-scan',
          tabBarInactiveIconName: 'qrcode-scan',
        }}
      />
      <Tab.Screen
        name="Sales"
        component={SalesScreen}
        options={createTabOptions(t('tabs.sales'), 'chart-box')}
      />
      <Tab.Screen
        name="Menu"
        component={MenuScreen}
        options={createTabOptions(t('tabs.menu'), 'account-circle')}
      />
    </Tab.Navigator>
  );
};

export default OperatorTabs;
