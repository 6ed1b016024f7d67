import { createPersistoid } from 'redux-persist';

import { api } from '../../src/api';
import {
  PERSISTED_STATE_VERSION,
  createPersistConfig,
} from '../../src/redux/persistence';
import { createAppStore, rootReducer } from '../../src/redux/store';
import { fakeApi } from '../fakes/api';
import {
  POINT,
  buildOwnStore,
  buildTileMetadata,
  buildToken,
  buildUser,
} from '../fakes/fixtures';
import { createFakeServices } from '../fakes/services';

export const TEST_CONFIG = { apiUrl: 'https://api.test' };

const DEFAULT_PLACE = {
  point: POINT,
  name: 'Haight-Ashbury',
  source: 'manual',
};

const openStores = [];

// Resetting clears the cache timers, which would keep Jest running.
afterEach(() => {
  openStores
    .splice(0)
    .forEach(store => store.dispatch(api.util.resetApiState()));
});

/** Builds a store from `services.storage`, as a cold start does. */
export const startStore = async services => {
  const { store, persistor } = createAppStore({
    config: TEST_CONFIG,
    services,
  });
  openStores.push(store);
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return { store, persistor, services };
};

export const restartStore = async ({ persistor, services }) => {
  await persistor.flush();
  return startStore(services);
};

const addDefaultRoutes = (initialUser, ownStore) => {
  let user = initialUser ?? buildUser();
  fakeApi.onDefault('PUT /devices/{token}');
  fakeApi.onDefault('DELETE /devices/{token}');
  fakeApi.onDefault('GET /tiles/metadata', buildTileMetadata());
  fakeApi.onDefault('GET /me', () => user);
  fakeApi.onDefault('PATCH /me', ({ body }) => (user = { ...user, ...body }));
  if (ownStore) {
    fakeApi.onDefault('GET /me/store', ownStore);
  }
};

/** Returns fake services whose storage holds the described session. */
export const createSeededServices = async ({
  mode = 'buyer',
  user = buildUser({ roles: [...new Set(['buyer', mode])] }),
  token = user && buildToken(user),
  place = user && DEFAULT_PLACE,
  ownStore = user?.roles.includes('operator') ? buildOwnStore() : null,
  services: serviceOverrides,
} = {}) => {
  const services = createFakeServices(serviceOverrides);
  const state = rootReducer(undefined, { type: 'test/init' });
  const persistoid = createPersistoid(createPersistConfig(services.storage));
  persistoid.update({
    ...state,
    session: { ...state.session, token, user, mode },
    location: { ...state.location, place },
    offlineCache: { ...state.offlineCache, ownStore },
    _persist: { version: PERSISTED_STATE_VERSION },
  });
  await persistoid.flush();
  addDefaultRoutes(user, ownStore);
  return services;
};

/** Takes the options of `createSeededServices`, and `actions` to dispatch. */
export const createTestStore = async ({ actions = [], ...options } = {}) => {
  const context = await startStore(await createSeededServices(options));
  actions.forEach(action => context.store.dispatch(action));
  return context;
};

/** Runs a query or mutation as a mounted component would. */
export const callEndpoint = (store, endpointName, argument, options) =>
  store.dispatch(api.endpoints[endpointName].initiate(argument, options));
