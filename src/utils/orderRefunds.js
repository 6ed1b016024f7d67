import { isOrderOpen } from './orderProgress';

const SETTLED_STATUSES = ['completed', 'noShow'];

/** Whether the order was paid and has not been voided since. */
export const isOrderSold = order =>
  isOrderOpen(order) || SETTLED_STATUSES.includes(order.status);

export const getRemainingQuantity = item =>
  item.quantity - item.refundedQuantity;

/** A failed refund returned no money, so it is not counted. */
export const getRefundedCents = order =>
  order.refunds
    .filter(refund => refund.status !== 'failed')
    .reduce((sum, refund) => sum + refund.amountCents, 0);

export const getRefundableCents = order =>
  order.totalCents - getRefundedCents(order);
