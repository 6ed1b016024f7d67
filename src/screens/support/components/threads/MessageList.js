import { useTranslation } from 'react-i18next';

import { Notice, PagedList } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useThreadLabels } from '../../hooks/useThreadLabels';
import MessageBubble from './MessageBubble';
import MessageSkeleton from './MessageSkeleton';
import ThreadIntroduction from './ThreadIntroduction';

const getVariant = ({ authorRole }, side) => {
  if (authorRole === 'system') {
    return 'system';
  }
  return authorRole === side ? 'sent' : 'received';
};

const MessageList = ({ conversation, ref }) => {
  const { t } = useTranslation('support');
  const { getAuthorName, getMessageText } = useThreadLabels(conversation);
  const { thread, side, threadQuery, messagesQuery } = conversation;
  const lastMessage = thread?.lastMessage;
  useAnnouncement(
    lastMessage && lastMessage.authorRole !== side
      ? getMessageText(lastMessage)
      : undefined,
  );

  // The thread determines each message's side, so its state is shown first.
  const query = thread ? messagesQuery : threadQuery;

  const isFirstMessageLoaded =
    Boolean(thread && query.currentData) && !query.hasNextPage;

  const renderMessage = ({ item: message }) => (
    <MessageBubble
      variant={getVariant(message, side)}
      authorName={getAuthorName(message)}
      text={getMessageText(message)}
      sentAt={message.sentAt}
    />
  );

  return (
    <PagedList
      ref={ref}
      query={query}
      inverted={Boolean(query.currentData)}
      renderItem={renderMessage}
      skeleton={<MessageSkeleton />}
      onRefresh={thread && threadQuery.refetch}
      footer={side === 'user' && isFirstMessageLoaded && <ThreadIntroduction />}
      header={
        thread?.status === 'closed' && (
          <Notice tone="success" message={t('thread.closed')} />
        )
      }
    />
  );
};

export default MessageList;
