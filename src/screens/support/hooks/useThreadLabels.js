import { useTranslation } from 'react-i18next';

/** `side` is the reader's part in the thread: 'user' or 'agent'. */
export const useThreadLabels = ({ thread, side }) => {
  const { t } = useTranslation('support');
  const name = thread?.user?.displayName ?? t('authors.deleted');
  const userName = thread?.isStoreOrder
    ? t('authors.operator', { name })
    : name;

  const getAuthorName = ({ authorRole }) => {
    if (authorRole !== 'user') {
      return t(`authors.${authorRole}`);
    }
    return side === 'user' ? t('authors.self') : userName;
  };

  return {
    userName,
    subject: thread?.order
      ? t('subject.order', { number: thread.order.number })
      : t('subject.general'),
    getAuthorName,
    getMessageText: ({ authorRole, body }) =>
      authorRole === 'system' ? t(`systemMessages.${side}.${body}`) : body,
  };
};
