import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

/** Formats the allergens and expiry date of a listing, order item or cart line. */
export const useFoodLabels = () => {
  const { t } = useTranslation('browse');
  const { formatAllergens, formatDate } = useFormatters();

  const formatContents = allergens => {
    if (allergens === null) {
      return t('labels.allergensNotProvided');
    }
    return allergens.length > 0
      ? t('labels.contains', { allergens: formatAllergens(allergens) })
      : t('labels.noAllergens');
  };

  const describeAllergens = ({ allergens, mayContainAllergens }) => ({
    title: formatContents(allergens),
    subtitle:
      mayContainAllergens.length > 0
        ? t('labels.mayContain', {
            allergens: formatAllergens(mayContainAllergens),
          })
        : null,
  });

  const formatAllergenSummary = item => {
    const { title, subtitle } = describeAllergens(item);
    return subtitle ? `${title} · ${subtitle}` : title;
  };

  const formatExpiry = ({ expiryDate, expiryType }) =>
    expiryDate
      ? `${t(`common:expiryTypes.${expiryType}`)} ${formatDate(expiryDate)}`
      : null;

  return { describeAllergens, formatAllergenSummary, formatExpiry };
};
