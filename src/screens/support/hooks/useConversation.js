import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import {
  useCreateThreadMutation,
  useGetMessagesInfiniteQuery,
  useGetThreadQuery,
  useGetThreadsInfiniteQuery,
  useSendMessageMutation,
} from '../../../api';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { selectUser } from '../../../redux/sessionSlice';
import { getPageItems } from '../../../utils/pages';

/**
 * Loads the thread `threadId`, or else the user's thread about `orderId`.
 * If there is none, `sendBody` creates it with its first message.
 */
export const useConversation = ({ threadId: routeThreadId, orderId }) => {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const [createThread] = useCreateThreadMutation();
  const [sendMessage] = useSendMessageMutation();

  const lookupQuery = useGetThreadsInfiniteQuery(
    orderId && !routeThreadId ? { orderId } : skipToken,
  );
  const threadId = routeThreadId ?? getPageItems(lookupQuery.data)[0]?.id;
  const threadQuery = useGetThreadQuery(threadId ?? skipToken);
  const messagesQuery = useGetMessagesInfiniteQuery(threadId ?? skipToken);
  useRefetchOnFocus(threadQuery);
  useRefetchOnFocus(messagesQuery);
  const thread = threadQuery.currentData;

  const sendBody = async body => {
    if (threadId) {
      return sendMessage({ threadId, body });
    }
    const result = await createThread({ body, orderId });
    if (result.data) {
      navigation.setParams({ threadId: result.data.id });
    }
    return result;
  };

  return {
    thread,
    // Only an agent can read another user's thread.
    side: thread && thread.user?.id !== user.id ? 'agent' : 'user',
    isNew: !threadId && !lookupQuery.isLoading,
    threadQuery,
    messagesQuery,
    sendBody,
  };
};
