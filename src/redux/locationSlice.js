import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api';
import { isSignInAction } from './sessionSlice';

const DEFAULT_RADIUS_KM = 3;

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    /** @type {{point: import('../api/types').Point, name: string | null, source: 'device' | 'manual'} | null} */
    place: null,
    radiusKm: DEFAULT_RADIUS_KM,
    isPromptDismissed: false,
  },
  reducers: {
    placeChanged: (state, { payload: place }) => {
      state.place = place;
    },
    placeNamed: (state, { payload: name }) => {
      state.place.name = name;
    },
    radiusChanged: (state, { payload: radiusKm }) => {
      state.radiusKm = radiusKm;
    },
    locationPromptDismissed: state => {
      state.isPromptDismissed = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignInAction, (state, action) => {
      const { user, isNewUser } = action.payload;
      // A returning user with no place goes to Home, which has the place entry.
      state.isPromptDismissed =
        !isNewUser && !api.endpoints.register.matchFulfilled(action);
      // A position that arrived after the previous user signed out is dropped too.
      state.place = user.homePoint
        ? { point: user.homePoint, name: null, source: 'manual' }
        : null;
    }),
  selectors: {
    selectPlace: state => state.place,
    selectRadiusKm: state => state.radiusKm,
    selectNeedsLocationPrompt: state =>
      state.place === null && !state.isPromptDismissed,
  },
});

export const {
  locationPromptDismissed,
  placeChanged,
  placeNamed,
  radiusChanged,
} = locationSlice.actions;
export const { selectNeedsLocationPrompt, selectPlace, selectRadiusKm } =
  locationSlice.selectors;
