import { useTranslation } from 'react-i18next';

import { useGetThreadsInfiniteQuery } from '../../api';
import { Button, EmptyState, PagedList, Screen } from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import ThreadCard from './components/threads/ThreadCard';

const renderThread = ({ item }) => <ThreadCard thread={item} side="user" />;

const SupportThreadsScreen = ({ navigation }) => {
  const { t } = useTranslation('support');
  const threadsQuery = useGetThreadsInfiniteQuery({});
  useRefetchOnFocus(threadsQuery);

  return (
    <Screen
      title={t('account:routes.SupportThreads')}
      subtitle={t('threads.subtitle')}
      isScrollable={false}
      footer={
        <Button
          title={t('threads.start')}
          icon="message-plus-outline"
          onPress={() => navigation.navigate('SupportThread')}
        />
      }
    >
      <PagedList
        query={threadsQuery}
        renderItem={renderThread}
        empty={
          <EmptyState
            pose="base"
            title={t('threads.emptyTitle')}
            message={t('threads.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default SupportThreadsScreen;
