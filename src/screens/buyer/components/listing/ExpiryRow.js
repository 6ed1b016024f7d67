import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../../components';
import { useFoodLabels } from '../../../../components/listings/useFoodLabels';

const ExpiryRow = ({ item }) => {
  const { t } = useTranslation('browse');
  const title = useFoodLabels().formatExpiry(item);

  return title ? (
    <InfoRow
      icon="calendar-outline"
      title={title}
      subtitle={t(`labels.expiryHints.${item.expiryType}`)}
    />
  ) : null;
};

export default ExpiryRow;
