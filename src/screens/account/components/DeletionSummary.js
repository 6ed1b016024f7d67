import { useTranslation } from 'react-i18next';

import { InfoRow } from '../../../components';
import MenuSection from './menu/MenuSection';

const DeletionSummary = ({ hasStore }) => {
  const { t } = useTranslation('account');

  const renderRow = (topic, icon, tone) => (
    <InfoRow
      icon={icon}
      tone={tone}
      title={t(`deletion.${topic}.title`)}
      subtitle={t(`deletion.${topic}.subtitle`)}
    />
  );

  return (
    <>
      <MenuSection title={t('deletion.removed')}>
        {renderRow('profile', 'account-outline', 'error')}
        {renderRow('messages', 'message-text-outline', 'error')}
        {hasStore && renderRow('store', 'storefront-outline', 'error')}
      </MenuSection>
      <MenuSection title={t('deletion.retained')}>
        {renderRow('orders', 'receipt-text-outline', 'neutral')}
      </MenuSection>
    </>
  );
};

export default DeletionSummary;
