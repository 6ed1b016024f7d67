import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import AllergenFilterNotice from '../../../../components/listings/AllergenFilterNotice';
import { useFormatters } from '../../../../hooks/useFormatters';

const CartLineNotices = ({ line, problem, currency, onQuantityChange }) => {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();

  if (problem === 'soldOut' || problem === 'ended') {
    return <Notice message={t(`line.${problem}`)} />;
  }
  return (
    <>
      {problem === 'shortStock' && (
        <Notice
          message={t('line.shortStock', { count: line.quantityLeft })}
          actionTitle={t('line.reduce', { quantity: line.quantityLeft })}
          onActionPress={() => onQuantityChange(line.quantityLeft)}
        />
      )}
      {line.priceCents !== line.addedPriceCents && (
        <Notice
          tone={line.priceCents > line.addedPriceCents ? 'warning' : 'success'}
          icon="tag-outline"
          message={t('line.priceChanged', {
            previousPrice: formatMoney(line.addedPriceCents, currency),
            price: formatMoney(line.priceCents, currency),
          })}
        />
      )}
      <AllergenFilterNotice item={line} />
    </>
  );
};

export default CartLineNotices;
