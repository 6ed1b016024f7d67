import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';

import { api } from '../api';

const { endpoints } = api;

export const isSignInAction = isAnyOf(
  endpoints.login.matchFulfilled,
  endpoints.register.matchFulfilled,
  endpoints.redeemEmailLink.matchFulfilled,
);

const isTokenRenewalAction = isAnyOf(
  endpoints.refreshSession.matchFulfilled,
  endpoints.changePassword.matchFulfilled,
);

const isUserAction = isAnyOf(
  endpoints.getMe.matchFulfilled,
  endpoints.updateMe.matchFulfilled,
);

const initialState = {
  token: null,
  /** @type {import('../api/types').User | null} */
  user: null,
  mode: 'buyer',
  emailLink: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    modeChanged: (state, { payload: mode }) => {
      state.mode = mode;
    },
    signedOut: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.requestEmailLink.matchFulfilled,
        (state, { meta, payload }) => {
          const { email, isPasswordReset = false } = meta.arg.originalArgs;
          state.emailLink = {
            email,
            isPasswordReset,
            verifier: payload.verifier,
          };
        },
      )
      .addMatcher(isSignInAction, (_state, { payload: { token, user } }) => ({
        ...initialState,
        token,
        user,
      }))
      // A response that arrives after sign-out must not restore the session.
      .addMatcher(isTokenRenewalAction, (state, { payload }) => {
        if (state.token) {
          state.token = payload.token;
          state.user = payload.user;
        }
      })
      .addMatcher(isUserAction, (state, { payload: user }) => {
        if (state.token) {
          state.user = user;
        }
      }),
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectIsSignedIn: state => state.token !== null,
    selectEmailLink: state => state.emailLink,
  },
});

export const { modeChanged, signedOut } = sessionSlice.actions;
export const { selectEmailLink, selectIsSignedIn, selectToken, selectUser } =
  sessionSlice.selectors;

/** The token's roles choose menus only; the server authorizes each request. */
export const selectRoles = createSelector([selectToken], token =>
  token ? jwtDecode(token).roles : [],
);

/** @returns {'buyer' | 'operator' | 'support'} A mode that the roles allow. */
export const selectMode = state =>
  selectRoles(state).includes(state.session.mode)
    ? state.session.mode
    : 'buyer';
