export const TAG_TYPES = [
  'Follow',
  'FollowList',
  'Impact',
  'Listing',
  'Me',
  'OfferList',
  'Order',
  'OrderList',
  'OwnStore',
  'Rating',
  'Sales',
  'ScheduleList',
  'Store',
  'StoreListingList',
  'Thread',
  'ThreadList',
];

/** Returns the tags of the data that changes with an order. */
export const getOrderTags = orderId => [
  { type: 'Order', id: orderId },
  'OrderList',
  'Impact',
  'Sales',
  'StoreListingList',
];

export const getThreadTags = threadId => [
  { type: 'Thread', id: threadId },
  'ThreadList',
];

export const getStoreTags = storeId => [
  { type: 'Store', id: storeId },
  'OwnStore',
  'ScheduleList',
];

/** Every tag type of the three functions above, which socket events invalidate. */
export const LIVE_TAGS = [
  'Impact',
  'Order',
  'OrderList',
  'OwnStore',
  'Sales',
  'ScheduleList',
  'Store',
  'StoreListingList',
  'Thread',
  'ThreadList',
];
