import { useGetOrderCountsQuery } from '../api';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';
import { useOwnStore } from '../hooks/useOwnStore';
import SalesScreen from '../screens/operator/SalesScreen';
import StoreListingsScreen from '../screens/operator/StoreListingsScreen';
import StoreOrdersScreen from '../screens/operator/StoreOrdersScreen';
import VerifyPickupScreen from '../screens/operator/VerifyPickupScreen';
import ModeTabs from './ModeTabs';

const TABS = [
  { name: 'StoreOrders', component: StoreOrdersScreen, icon: 'receipt-text' },
  { name: 'StoreListings', component: StoreListingsScreen, icon: 'tag' },
  {
    name: 'VerifyPickup',
    component: VerifyPickupScreen,
    icon: 'qrcode-scan',
    inactiveIcon: 'qrcode-scan',
  },
  { name: 'Sales', component: SalesScreen, icon: 'chart-box' },
];

const OperatorTabs = () => {
  const { data: store } = useOwnStore();
  const { data: orderCounts } = useGetOrderCountsQuery(store.id);
  useNotificationPrompt();

  return (
    <ModeTabs tabs={TABS} badgeCounts={{ StoreOrders: orderCounts?.new }} />
  );
};

export default OperatorTabs;
