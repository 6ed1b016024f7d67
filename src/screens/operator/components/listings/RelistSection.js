import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import RelistCard from './RelistCard';

/** Has no skeleton, because a store may have nothing to relist. */
const RelistSection = ({ store, query, isErrorHidden }) => {
  const { t } = useTranslation('storeListings');
  const isOnline = useIsOnline();

  if (query.data) {
    return <RelistCard store={store} suggestions={query.data} />;
  }
  return query.isError && isOnline && !isErrorHidden ? (
    <Notice
      tone="warning"
      message={t('relist.loadFailed')}
      actionTitle={t('common:actions.retry')}
      onActionPress={query.refetch}
    />
  ) : null;
};

export default RelistSection;
