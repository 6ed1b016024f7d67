import { createSlice } from '@reduxjs/toolkit';

/** Holds app links until the navigator that can open them is mounted. */
export const linkSlice = createSlice({
  name: 'link',
  initialState: { pendingPath: null, signInCode: null },
  reducers: {
    linkReceived: (state, { payload: path }) => {
      const signInCode = path.match(/^sign-in\/?\?code=([\w-]+)/)?.[1];
      if (signInCode) {
        state.signInCode = signInCode;
      } else {
        state.pendingPath = path;
      }
    },
    pendingPathHandled: state => {
      state.pendingPath = null;
    },
    signInCodeHandled: state => {
      state.signInCode = null;
    },
  },
  selectors: {
    selectPendingPath: state => state.pendingPath,
    selectSignInCode: state => state.signInCode,
  },
});

export const { linkReceived, pendingPathHandled, signInCodeHandled } =
  linkSlice.actions;
export const { selectPendingPath, selectSignInCode } = linkSlice.selectors;
