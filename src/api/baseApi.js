import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';
import { TAG_TYPES } from './tags';

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // By default, one slow upload would delay every live order update.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
