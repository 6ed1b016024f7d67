import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCloseThreadMutation } from '../../../../api';
import { Header, IconButton, useToast } from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { selectMode } from '../../../../redux/sessionSlice';
import { useThreadLabels } from '../../hooks/useThreadLabels';

const ThreadHeader = ({ conversation }) => {
  const { t } = useTranslation('support');
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { userName } = useThreadLabels(conversation);
  const isSupportMode = useSelector(selectMode) === 'support';
  const [closeThread] = useCloseThreadMutation();
  const { thread, side } = conversation;

  const handleClose = async () => {
    const { error } = await closeThread(thread.id);
    if (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  };

  if (!isSupportMode && side === 'user') {
    return <Header title={t('thread.title')} subtitle={t('thread.subtitle')} />;
  }
  return (
    <Header
      title={thread ? userName : t('thread.title')}
      subtitle={thread?.user?.email}
      actions={
        thread &&
        thread.status !== 'closed' && (
          <IconButton
            icon="archive-check-outline"
            label={t('thread.close')}
            onPress={handleClose}
          />
        )
      }
    />
  );
};

export default ThreadHeader;
