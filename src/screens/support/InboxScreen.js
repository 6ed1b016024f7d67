import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetInboxInfiniteQuery } from '../../api';
import { EmptyState, PagedList, Screen, SegmentedTabs } from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import ThreadCard from './components/threads/ThreadCard';

const THREAD_STATUSES = ['open', 'answered', 'closed'];

const renderThread = ({ item }) => <ThreadCard thread={item} side="agent" />;

const InboxScreen = () => {
  const { t } = useTranslation('support');
  const [status, setStatus] = useState('open');
  const inboxQuery = useGetInboxInfiniteQuery(status);
  useRefetchOnFocus(inboxQuery);

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={t(`inbox.sortOrder.${status}`)}
      isScrollable={false}
      headerContent={
        <SegmentedTabs
          options={THREAD_STATUSES.map(value => ({
            value,
            label: t(`inbox.tabs.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        key={status}
        query={inboxQuery}
        renderItem={renderThread}
        empty={
          <EmptyState
            pose={status === 'open' ? 'success' : 'empty'}
            title={t(`inbox.empty.${status}.title`)}
            message={t(`inbox.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
};

export default InboxScreen;
