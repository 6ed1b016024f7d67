import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useGetOrderQuery } from '../../../api';
import { useAppLink } from '../../../hooks/useAppLink';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectCheckoutOrderId } from '../../../redux/checkoutSlice';

/**
 * Calls `onSync` whenever an unfinished payment may have a result: on mount,
 * on reconnect, on resume, after 3-D Secure and when the order changes.
 */
export const useCheckoutSyncTriggers = onSync => {
  const orderId = useSelector(selectCheckoutOrderId);
  const { currentData: order } = useGetOrderQuery(orderId ?? skipToken);
  const hasResult = Boolean(order) && order.status !== 'pendingPayment';
  const isOnline = useIsOnline();
  const isActive = useIsAppActive();

  const syncIfPending = () => orderId && onSync();
  const handleTrigger = useEffectEvent(syncIfPending);

  useAppLink('payment-return', syncIfPending);
  useEffect(() => {
    if (isOnline && isActive) {
      handleTrigger();
    }
  }, [hasResult, isActive, isOnline]);
};
