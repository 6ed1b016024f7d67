import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { confirmCardPayment } from '../../../api/cardProcessor';
import { useServices } from '../../../context/ServicesProvider';
import { selectCartTotalCents } from '../../../redux/cartSlice';
import { wasOrderPaid } from '../../../redux/checkoutSlice';
import {
  cancelCheckout,
  startCheckout,
  syncCheckout,
} from '../../../redux/checkoutThunks';
import { useCheckoutSyncTriggers } from './useCheckoutSyncTriggers';

const UNCONFIRMED = { code: 'paymentUnconfirmed' };
// The buyer resolves these in the cart, so they close the payment sheet.
const CART_FAILURE_CODES = [
  'cartChanged',
  'disjointPickupWindows',
  'soldOut',
  'totalAboveMaximum',
  'totalBelowMinimum',
];

const getCancellationFailure = ({ id, cancelReason }) => ({
  code: ['soldOut', 'paymentFailed'].includes(cancelReason)
    ? cancelReason
    : 'paymentCancelled',
  orderId: id,
});

/** Runs the cart's payment, and calls `onPaid(order)` once it has succeeded. */
export const useCheckout = onPaid => {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const totalCents = useSelector(selectCartTotalCents);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const [authenticationUrl, setAuthenticationUrl] = useState(null);
  const isBusyRef = useRef(false);

  const showFailure = newFailure => {
    setFailure(newFailure);
    if (CART_FAILURE_CODES.includes(newFailure.code)) {
      setIsSheetOpen(false);
    }
  };

  // Steps never overlap: a late response could overwrite a newer checkout.
  const runStep = async step => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    await step().catch(showFailure);
    isBusyRef.current = false;
    setIsBusy(false);
  };

  const showResult = (order, { pendingFailure, decline } = {}) => {
    if (!order || order.status === 'pendingPayment') {
      setFailure(current => decline ?? pendingFailure ?? current);
      return;
    }
    setAuthenticationUrl(null);
    if (wasOrderPaid(order)) {
      onPaid(order);
    } else {
      showFailure(decline ?? getCancellationFailure(order));
    }
  };

  const openAuthentication = url =>
    linking
      .openUrl(url)
      .catch(() => setFailure({ code: 'browserUnavailable' }));

  const chargeCard = async card => {
    setFailure(null);
    const { order, payment } = await dispatch(startCheckout());
    if (!payment) {
      return showResult(order);
    }
    // The cart can be refreshed between the press and the order's creation.
    if (order.totalCents !== totalCents) {
      return showFailure({ code: 'cartChanged' });
    }
    const returnUrl = `${linking.prefix}payment-return`;
    const confirmation = await confirmCardPayment({ payment, card, returnUrl });
    if (confirmation.authenticationUrl) {
      setAuthenticationUrl(confirmation.authenticationUrl);
      return openAuthentication(confirmation.authenticationUrl);
    }
    // If this request fails, the next attempt repeats it before any charge.
    const syncedOrder = await dispatch(syncCheckout()).catch(() => null);
    return showResult(syncedOrder, {
      decline: confirmation.decline,
      pendingFailure: confirmation.transportError ?? UNCONFIRMED,
    });
  };

  const syncPayment = pendingFailure =>
    runStep(async () =>
      showResult(await dispatch(syncCheckout()), { pendingFailure }),
    );

  const cancelAuthentication = () =>
    runStep(async () => {
      setAuthenticationUrl(null);
      setFailure(null);
      const order = await dispatch(cancelCheckout());
      if (order?.cancelReason !== 'buyer') {
        showResult(order);
      }
    });

  useCheckoutSyncTriggers(syncPayment);

  return {
    isSheetOpen,
    isBusy,
    isAuthenticating: authenticationUrl !== null,
    failure,
    openSheet: () => {
      setFailure(null);
      setIsSheetOpen(true);
    },
    closeSheet: () => {
      setIsSheetOpen(false);
      // The cart may change now, and the bank's page is for the current total.
      setAuthenticationUrl(null);
    },
    payByCard: card => runStep(() => chargeCard(card)),
    reopenAuthentication: () => openAuthentication(authenticationUrl),
    checkAuthentication: () => syncPayment({ code: 'authenticationPending' }),
    cancelAuthentication,
  };
};
