import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, Screen, ScrollBody } from '../../components';
import Composer from './components/threads/Composer';
import MessageList from './components/threads/MessageList';
import ThreadHeader from './components/threads/ThreadHeader';
import { useConversation } from './hooks/useConversation';

const SupportThreadScreen = ({ route }) => {
  const { t } = useTranslation('support');
  const { threadId, orderId } = route.params ?? {};
  const conversation = useConversation({ threadId, orderId });
  const listRef = useRef(null);

  const handleSend = body => {
    listRef.current?.scrollToOffset({ offset: 0 });
    return conversation.sendBody(body);
  };

  return (
    <Screen
      header={<ThreadHeader conversation={conversation} />}
      footer={
        conversation.thread?.user === null ? (
          <Notice tone="info" message={t('composer.deletedUser')} />
        ) : (
          <Composer onSend={handleSend} />
        )
      }
      offlineMessage={t('composer.offline')}
      isScrollable={false}
    >
      {conversation.isNew ? (
        <ScrollBody>
          <EmptyState
            pose="base"
            title={t('thread.emptyTitle')}
            message={
              orderId ? t('thread.emptyOrderMessage') : t('thread.emptyMessage')
            }
          />
        </ScrollBody>
      ) : (
        <MessageList ref={listRef} conversation={conversation} />
      )}
    </Screen>
  );
};

export default SupportThreadScreen;
