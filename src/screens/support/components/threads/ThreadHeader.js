import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCloseThreadMutation } from '../../../../api';
import { Header, IconButton } from '../../../../components';
import { useErrorToast } from '../../../../hooks/useErrorToast';
import { useIsKeyboardVisible } from '../../../../hooks/useIsKeyboardVisible';
import { selectMode } from '../../../../redux/sessionSlice';
import { useThreadLabels } from '../../hooks/useThreadLabels';
import ThreadOrderCard from './ThreadOrderCard';

const ThreadHeader = ({ conversation }) => {
  const { t } = useTranslation('support');
  const showError = useErrorToast();
  const { userName } = useThreadLabels(conversation);
  const isSupportMode = useSelector(selectMode) === 'support';
  const isKeyboardVisible = useIsKeyboardVisible();
  const [closeThread] = useCloseThreadMutation();
  const { thread, side } = conversation;

  const handleClose = async () => {
    const { error } = await closeThread(thread.id);
    if (error) {
      showError(error);
    }
  };

  const isAgentView = thread && (isSupportMode || side === 'agent');
  const titles = isAgentView
    ? { title: userName, subtitle: thread.user?.email }
    : {
        title: t('thread.title'),
        subtitle: !isSupportMode && t('thread.subtitle'),
      };

  return (
    <Header
      {...titles}
      actions={
        isAgentView &&
        thread.status !== 'closed' && (
          <IconButton
            icon="archive-check-outline"
            label={t('thread.close')}
            onPress={handleClose}
          />
        )
      }
    >
      {thread?.order && !isKeyboardVisible && (
        <ThreadOrderCard thread={thread} />
      )}
    </Header>
  );
};

export default ThreadHeader;
