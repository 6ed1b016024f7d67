import { useTranslation } from 'react-i18next';

import { Tag } from '../../../../components';

const STATUS_TONES = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

const ThreadStatusTag = ({ status, side }) => {
  const { t } = useTranslation('support');

  return (
    <Tag label={t(`statuses.${side}.${status}`)} tone={STATUS_TONES[status]} />
  );
};

export default ThreadStatusTag;
