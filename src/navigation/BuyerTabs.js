import { useTranslation } from 'react-i18next';

import MenuScreen from '../screens/account/MenuScreen';
import FollowingScreen from '../screens/buyer/FollowingScreen';
import HomeScreen from '../screens/buyer/HomeScreen';
import OrdersScreen from '../screens/buyer/OrdersScreen';
import {
  SCREEN_OPTIONS,
  Tab,
  createTabOptions,
  renderTabBar,
} from './navigators';

const BuyerTabs = () => {
  const { t } = useTranslation('navigation');

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.nearby'), 'compass')}
      />
      <Tab.Screen
        name="Following"
        component={FollowingScreen}
        options={createTabOptions(t('tabs.following'), 'heart')}
      />
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={createTabOptions(t('tabs.orders'), 'receipt-text')}
      />
      <Tab.Screen
        name="Menu"
        component={MenuScreen}
        options={createTabOptions(t('tabs.menu'), 'account-circle')}
      />
    </Tab.Navigator>
  );
};

export default BuyerTabs;
