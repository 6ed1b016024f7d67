import { createDateFormatters } from './dateFormatters';
import { getNumberFormat } from './intlCache';
import { formatMoney, formatPriceInput, getCurrencySymbol } from './money';

/** Numbers and times follow the device's `locale`; words follow `language`. */
export const createFormatters = ({ t, language, locale }) => {
  const textLocale = locale.split('-')[0] === language ? locale : language;
  const formatNumber = (value, options) =>
    getNumberFormat(locale, options).format(value);

  return {
    ...createDateFormatters({ t, locale, textLocale }),
    locale,
    formatNumber,
    formatMoney: (cents, currency) => formatMoney(cents, currency, locale),
    formatPriceInput: (cents, currency) =>
      formatPriceInput(cents, currency, locale),
    getCurrencySymbol: currency => getCurrencySymbol(currency, locale),
    formatDistance: distanceKm =>
      t('common:distance.kilometers', {
        distance: formatNumber(distanceKm, { maximumFractionDigits: 1 }),
      }),
    formatAllergens: allergens =>
      allergens
        .map(allergen => t(`common:allergens.${allergen}`).toLowerCase())
        .join(', '),
  };
};
