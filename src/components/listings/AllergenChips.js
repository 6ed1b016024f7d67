import { useTranslation } from 'react-i18next';
import { ALLERGENS } from '../../utils/enums';
import MultiSelectChips from '../chips/MultiSelectChips';

const AllergenChips = chipsProps => {
  const { t, i18n } = useTranslation('common');
  const options = ALLERGENS.map(value => ({
    value,
    label: t(`allergens.${value}`),
  })).sort((first, second) =>
    first.label.localeCompare(second.label, i18n.language),
  );

  return <MultiSelectChips options={options} {...chipsProps} />;
};

export default AllergenChips;
