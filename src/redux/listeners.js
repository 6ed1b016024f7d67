import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';

import { api, tokenRejected } from '../api';
import { linkReceived } from './linkSlice';
import { placeChanged, placeNamed, selectPlace } from './locationSlice';
import {
  isSignInAction,
  selectEmailLink,
  selectToken,
  signedOut,
} from './sessionSlice';

const { endpoints } = api;

const TOKEN_REFRESH_AGE_MS = 24 * 60 * 60 * 1000;

const isTokenStale = (token, user) => {
  const { iat, roles } = jwtDecode(token);
  return (
    Date.now() - iat * 1000 > TOKEN_REFRESH_AGE_MS ||
    [...roles].sort().join() !== [...user.roles].sort().join()
  );
};

const refreshStaleToken = ({ payload: user }, { dispatch, getState }) => {
  const token = selectToken(getState());
  if (token && isTokenStale(token, user)) {
    dispatch(endpoints.refreshSession.initiate());
  }
};

// A password change revokes the token, and another request's 401 can arrive
// before or after the response that holds its replacement.
const endRejectedSession = async (
  { payload: rejectedToken },
  { dispatch, getState },
) => {
  await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
  if (selectToken(getState()) === rejectedToken) {
    dispatch(signedOut());
  }
};

const clearUserData = async (_action, { dispatch, extra }) => {
  dispatch(api.util.resetApiState());
  await extra.flushState();
  await extra.services.notifications.cancelAllNotifications();
};

const offerNewPassword = ({ payload }, { dispatch, getOriginalState }) => {
  const isPasswordReset = selectEmailLink(getOriginalState())?.isPasswordReset;
  const hasLostPassword = !payload.isNewUser && !payload.user.hasPassword;
  if (isPasswordReset || hasLostPassword) {
    dispatch(linkReceived('password'));
  }
};

const saveHomePoint = ({ payload: place }, { dispatch }) => {
  dispatch(endpoints.updateMe.initiate({ homePoint: place.point }));
};

const resolvePlaceName = async (_action, { dispatch, getState }) => {
  const place = selectPlace(getState());
  if (!place || place.name) {
    return;
  }
  const { data } = await dispatch(
    endpoints.reverseGeocode.initiate(place.point, { subscribe: false }),
  );
  if (data && selectPlace(getState()) === place) {
    dispatch(placeNamed(data.name));
  }
};

const LISTENERS = [
  { matcher: endpoints.getMe.matchFulfilled, effect: refreshStaleToken },
  { actionCreator: tokenRejected, effect: endRejectedSession },
  {
    matcher: endpoints.deleteMe.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(signedOut()),
  },
  { actionCreator: signedOut, effect: clearUserData },
  {
    matcher: endpoints.redeemEmailLink.matchFulfilled,
    effect: offerNewPassword,
  },
  { actionCreator: placeChanged, effect: saveHomePoint },
  { matcher: isAnyOf(placeChanged, isSignInAction), effect: resolvePlaceName },
];

export const createListeners = extra => {
  const { middleware, startListening } = createListenerMiddleware({ extra });
  LISTENERS.forEach(listener => startListening(listener));
  return middleware;
};
