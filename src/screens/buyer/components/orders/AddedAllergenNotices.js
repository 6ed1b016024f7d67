import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';

const AddedAllergenNotices = ({ items }) => {
  const { t } = useTranslation('orders');
  const { formatAllergens } = useFormatters();

  return items
    .filter(item => item.addedAllergens.length > 0)
    .map(item => (
      <Notice
        key={item.id}
        title={t('allergenUpdate.title')}
        message={t('allergenUpdate.message', {
          title: item.title,
          allergens: formatAllergens(item.addedAllergens),
        })}
      />
    ));
};

export default AddedAllergenNotices;
