import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useGetListingQuery } from '../../../../api';
import { Button, Card, Stepper } from '../../../../components';
import LineItem from '../../../../components/orders/LineItem';
import { useRefetchOnFocus } from '../../../../hooks/useRefetchOnFocus';
import { lineRemoved, quantityChanged } from '../../../../redux/cartSlice';
import { spacing } from '../../../../theme';
import { getLineProblem } from '../../../../utils/cartProblems';
import CartLineNotices from './CartLineNotices';

const CartLine = ({ line, currency, now }) => {
  const { t } = useTranslation('checkout');
  const dispatch = useDispatch();
  const { listingId, title } = line;
  const problem = getLineProblem(line, now);
  // The cart slice copies each response into the line.
  useRefetchOnFocus(useGetListingQuery({ listingId }));

  const changeQuantity = quantity =>
    dispatch(quantityChanged({ listingId, quantity }));

  return (
    <Card>
      <LineItem
        item={line}
        unitPriceCents={line.priceCents}
        currency={currency}
      />
      <CartLineNotices
        line={line}
        problem={problem}
        currency={currency}
        onQuantityChange={changeQuantity}
      />
      <View style={styles.controls}>
        <Button
          title={t('common:actions.remove')}
          aria-label={t('line.remove', { title })}
          variant="text"
          icon="trash-can-outline"
          isCompact
          onPress={() => dispatch(lineRemoved(listingId))}
          style={styles.remove}
        />
        {(!problem || problem === 'shortStock') && (
          <Stepper
            label={title}
            value={line.quantity}
            max={line.quantityLeft}
            onChange={changeQuantity}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  remove: { marginLeft: -spacing.sm },
});

export default CartLine;
