import { BROWSE_SCENES } from './buyer/browse';
import { CHECKOUT_SCENES } from './buyer/checkout';
import { ORDER_SCENES } from './buyer/orders';

export const BUYER_SCENES = [
  ...BROWSE_SCENES,
  ...CHECKOUT_SCENES,
  ...ORDER_SCENES,
].map(scene => ({ role: 'buyer', ...scene }));
