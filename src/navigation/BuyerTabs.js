import FollowingScreen from '../screens/buyer/FollowingScreen';
import HomeScreen from '../screens/buyer/HomeScreen';
import OrdersScreen from '../screens/buyer/OrdersScreen';
import ModeTabs from './ModeTabs';

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'compass' },
  { name: 'Following', component: FollowingScreen, icon: 'heart' },
  { name: 'Orders', component: OrdersScreen, icon: 'receipt-text' },
];

const BuyerTabs = () => <ModeTabs tabs={TABS} />;

export default BuyerTabs;
