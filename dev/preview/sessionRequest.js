import { createPersistoid } from 'redux-persist';
import { createPersistConfig } from '../../src/redux/persistence';
import { rootReducer } from '../../src/redux/store';
import { SESSION_REQUEST_KEY } from './storageKeys';

/**
 * The preview page and browser tests skip the sign-in screens by storing a request of
 * `{session?: {token, user, mode}, place?}`. This replaces the app's state with it, once.
 */
export const applySessionRequest = async storage => {
  const request = JSON.parse(await storage.getItem(SESSION_REQUEST_KEY));
  if (!request) {
    return;
  }
  const persistConfig = createPersistConfig(storage);
  const initialState = rootReducer(undefined, { type: 'preview/init' });
  const persistoid = createPersistoid(persistConfig);
  persistoid.update({
    ...initialState,
    session: { ...initialState.session, ...request.session },
    location: {
      ...initialState.location,
      place: request.place ? { ...request.place, source: 'manual' } : null,
    },
    _persist: { version: persistConfig.version },
  });
  await persistoid.flush();
  await storage.removeItem(SESSION_REQUEST_KEY);
};
