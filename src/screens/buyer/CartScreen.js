import { CommonActions } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../api';
import { EmptyState, Screen } from '../../components';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  selectCartLines,
  selectCartStore,
  selectCartTotalCents,
  selectCartWindow,
} from '../../redux/cartSlice';
import CartFooter from './components/cart/CartFooter';
import CartLine from './components/cart/CartLine';
import CartPickupCard from './components/cart/CartPickupCard';
import PaymentFailureNotice from './components/payment/PaymentFailureNotice';
import PaymentSheet from './components/payment/PaymentSheet';
import { useCheckout } from './hooks/useCheckout';

const selectCart = createSelector(
  [selectCartLines, selectCartWindow, selectCartStore, selectCartTotalCents],
  (lines, pickupWindow, store, totalCents) => ({
    lines,
    pickupWindow,
    store,
    totalCents,
  }),
);

/** Back from the new order leads to the tabs, past the finished purchase. */
const createOpenOrderAction = order => state =>
  CommonActions.reset({
    ...state,
    index: 1,
    routes: [
      state.routes[0],
      { name: 'OrderDetail', params: { orderId: order.id, isNewOrder: true } },
    ],
  });

const CartScreen = ({ navigation }) => {
  const { t } = useTranslation('checkout');
  const dispatch = useDispatch();
  const cart = useSelector(selectCart);
  const now = useCurrentTime();
  const checkout = useCheckout(order =>
    navigation.dispatch(createOpenOrderAction(order)),
  );
  const scrollRef = useRef(null);
  const isEmpty = cart.lines.length === 0;
  const failure = checkout.isSheetOpen ? null : checkout.failure;

  useEffect(() => {
    if (failure) {
      scrollRef.current.scrollTo({ y: 0 });
    }
  }, [failure]);

  return (
    <Screen
      title={t('cart.title')}
      subtitle={cart.store?.name}
      offlineMessage={t('cart.offline')}
      onRefresh={() => dispatch(api.util.invalidateTags(['Listing']))}
      scrollRef={scrollRef}
      footer={
        !isEmpty && <CartFooter cart={cart} checkout={checkout} now={now} />
      }
    >
      <PaymentFailureNotice failure={failure} />
      {cart.lines.map(line => (
        <CartLine
          key={line.listingId}
          line={line}
          currency={cart.store.currency}
          now={now}
        />
      ))}
      {isEmpty ? (
        <EmptyState
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          actionTitle={t('cart.empty.action')}
          onActionPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      ) : (
        <CartPickupCard cart={cart} now={now} />
      )}
      <PaymentSheet cart={cart} checkout={checkout} now={now} />
    </Screen>
  );
};

export default CartScreen;
