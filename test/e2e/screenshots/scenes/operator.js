import { LISTING_SCENES } from './operator/listings';
import { ORDER_SCENES } from './operator/orders';
import { PICKUP_SCENES } from './operator/pickup';
import { SALES_SCENES } from './operator/sales';
import { SCHEDULE_SCENES } from './operator/schedules';
import { STORE_SCENES } from './operator/store';

export const OPERATOR_SCENES = [
  ...ORDER_SCENES,
  ...PICKUP_SCENES,
  ...LISTING_SCENES,
  ...SCHEDULE_SCENES,
  ...SALES_SCENES,
  ...STORE_SCENES,
].map(scene => ({ role: 'operator', ...scene }));
