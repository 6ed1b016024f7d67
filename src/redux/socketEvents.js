import { createAsyncThunk } from '@reduxjs/toolkit';

import { api } from '../api';
import {
  LIVE_TAGS,
  getOrderTags,
  getStoreTags,
  getThreadTags,
} from '../api/tags';

const { invalidateTags } = api.util;

/** A push that cannot be shown stays unacknowledged, so it is emailed. */
const showPush = createAsyncThunk(
  'notifications/showPush',
  async ({ id, title, body, link }, { dispatch, extra }) => {
    await extra.services.notifications.showNotification({
      id,
      title,
      body,
      link,
    });
    await dispatch(
      api.endpoints.acknowledgeNotification.initiate(id, { track: false }),
    );
  },
);

/** Maps each socket event to the action creator that handles its payload. */
export const SOCKET_EVENT_ACTIONS = {
  // The server does not replay the events that a disconnected socket missed.
  connect: () => invalidateTags(LIVE_TAGS),
  // The server closes a socket whose token is revoked; /me then signs out.
  disconnect: reason =>
    invalidateTags(reason === 'io server disconnect' ? ['Me'] : []),
  'order:update': ({ orderId }) => invalidateTags(getOrderTags(orderId)),
  'thread:update': ({ threadId }) => invalidateTags(getThreadTags(threadId)),
  'store:update': ({ storeId }) => invalidateTags(getStoreTags(storeId)),
  push: showPush,
};
