import { useTranslation } from 'react-i18next';

const MAX_LOW_STOCK_QUANTITY = 3;

/** Returns Tag props for a listing's discount and for its stock or `availability`. */
export const useOfferTags = ({ percentSaved, quantityLeft }, availability) => {
  const { t } = useTranslation('browse');

  return {
    discountTag: {
      label: t('offer.save', { percent: percentSaved }),
      tone: 'discount',
    },
    stockTag:
      availability === 'onSale'
        ? {
            label: t('offer.left', { count: quantityLeft }),
            tone: quantityLeft <= MAX_LOW_STOCK_QUANTITY ? 'error' : 'neutral',
          }
        : { label: t(`listing.tags.${availability}`), tone: 'neutral' },
  };
};
