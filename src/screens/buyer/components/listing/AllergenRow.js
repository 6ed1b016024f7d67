import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../../components';
import { useFoodLabels } from '../../../../components/listings/useFoodLabels';

const AllergenRow = ({ item }) => {
  const { t } = useTranslation('browse');
  const { title, subtitle } = useFoodLabels().describeAllergens(item);

  return item.allergens === null ? (
    <InfoRow
      icon="help-circle-outline"
      tone="warning"
      title={title}
      subtitle={subtitle ?? t('labels.askStore')}
    />
  ) : (
    <InfoRow icon="alert-circle-outline" title={title} subtitle={subtitle} />
  );
};

export default AllergenRow;
