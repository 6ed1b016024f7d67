import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';
import MenuScreen from '../screens/account/MenuScreen';
import { SCREEN_OPTIONS } from './navigators';

const Tab = createBottomTabNavigator();

const MENU_TAB = {
  name: 'Menu',
  component: MenuScreen,
  icon: 'account-circle',
};

const renderTabBar = props => <TabBar {...props} />;

/** Renders `tabs` followed by Menu. `badgeCounts` is keyed by route name. */
const ModeTabs = ({ tabs, badgeCounts }) => {
  const { t } = useTranslation('navigation');

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {[...tabs, MENU_TAB].map(({ name, component, icon, inactiveIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIconName: icon,
            tabBarInactiveIconName: inactiveIcon ?? `${icon}-outline`,
            tabBarBadge: badgeCounts?.[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default ModeTabs;
