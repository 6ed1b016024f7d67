import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_ICONS } from '../../../utils/enums';

/** Returns chip options for the categories, after "All" with the value null. */
export const useCategoryOptions = () => {
  const { t } = useTranslation('common');

  return [
    { value: null, label: t('categories.all'), icon: 'view-grid-outline' },
    ...CATEGORIES.map(category => ({
      value: category,
      label: t(`categories.${category}`),
      icon: CATEGORY_ICONS[category],
    })),
  ];
};
