import { useGetInboxInfiniteQuery } from '../api';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';
import InboxScreen from '../screens/support/InboxScreen';
import OrderLookupScreen from '../screens/support/OrderLookupScreen';
import { getPageItems } from '../utils/pages';
import ModeTabs from './ModeTabs';

const TABS = [
  { name: 'Inbox', component: InboxScreen, icon: 'inbox' },
  { name: 'OrderLookup', component: OrderLookupScreen, icon: 'receipt-text' },
];

const SupportTabs = () => {
  const { data: openThreads } = useGetInboxInfiniteQuery('open');
  useNotificationPrompt();

  return (
    <ModeTabs
      tabs={TABS}
      badgeCounts={{ Inbox: getPageItems(openThreads).length }}
    />
  );
};

export default SupportTabs;
