import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from '../api';
import { createHttpClient } from '../api/httpClient';
import { cartSlice } from './cartSlice';
import { checkoutSlice } from './checkoutSlice';
import { connectivitySlice } from './connectivitySlice';
import { deviceSlice } from './deviceSlice';
import { linkSlice } from './linkSlice';
import { createListeners } from './listeners';
import { locationSlice } from './locationSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { createPersistConfig } from './persistence';
import { sessionSlice, signedOut } from './sessionSlice';

const combinedReducer = combineSlices(
  api,
  cartSlice,
  checkoutSlice,
  connectivitySlice,
  deviceSlice,
  linkSlice,
  locationSlice,
  offlineCacheSlice,
  sessionSlice,
);

/** Signing out resets every slice that is not listed here. */
const getStateAfterSignOut = state => ({
  api: state.api,
  connectivity: state.connectivity,
  device: state.device,
  link: state.link,
});

export const rootReducer = (state, action) =>
  combinedReducer(
    signedOut.match(action) ? getStateAfterSignOut(state) : state,
    action,
  );

export const createAppStore = ({ config, services }) => {
  const extra = {
    services,
    httpClient: createHttpClient(config.apiUrl),
    flushState: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services.storage), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks walk every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(extra))
        .concat(api.middleware),
    // Actions carry passwords, tokens and payment client secrets.
    devTools: false,
  });
  const persistor = persistStore(store);
  return { store, persistor };
};
