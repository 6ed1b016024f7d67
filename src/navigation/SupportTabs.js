import { useTranslation } from 'react-i18next';

import { useGetInboxInfiniteQuery } from '../api';
import { getPageItems } from '../utils/pages';
import MenuScreen from '../screens/account/MenuScreen';
import InboxScreen from '../screens/support/InboxScreen';
import OrderLookupScreen from '../screens/support/OrderLookupScreen';
import {
  SCREEN_OPTIONS,
  Tab,
  createTabOptions,
  renderTabBar,
} from './navigators';

const SupportTabs = () => {
  const { t } = useTranslation('navigation');
  const { data: openThreads } = useGetInboxInfiniteQuery('open');
  const openThreadCount = getPageItems(openThreads).length;

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions(t('tabs.inbox'), 'inbox', openThreadCount)}
      />
      <Tab.Screen
        name="OrderLookup"
        component={OrderLookupScreen}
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

export default SupportTabs;
