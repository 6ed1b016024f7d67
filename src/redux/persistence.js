import { jwtDecode } from 'jwt-decode';
import { createMigrate } from 'redux-persist';
import { z } from 'zod';

export const PERSISTED_STATE_VERSION = 1;

/** Maps a version to the function that upgrades the previous one to it. */
const MIGRATIONS = {};

const hasRoleClaim = token => {
  try {
    return Array.isArray(jwtDecode(token).roles);
  } catch {
    return false;
  }
};

const point = z.object({ lat: z.number(), lng: z.number() });
const entity = z.looseObject({ id: z.string() });
const list = z.looseObject({
  pages: z.array(z.looseObject({ items: z.array(entity) })),
});

const SLICE_SCHEMAS = {
  session: z.union([
    z.looseObject({ token: z.null(), user: z.null() }),
    z.looseObject({ token: z.string().refine(hasRoleClaim), user: entity }),
  ]),
  device: z.looseObject({ installationId: z.string() }),
  location: z.looseObject({
    place: z.looseObject({ point }).nullable(),
    radiusKm: z.number(),
  }),
  cart: z.object({
    store: entity.nullable(),
    lines: z.array(z.looseObject({ listingId: z.string(), quantity: z.int() })),
  }),
  checkout: z.looseObject({ idempotencyKey: z.string().nullable() }),
  offlineCache: z.object({
    nearbyList: z.looseObject({ data: list }).nullable(),
    ownStore: entity.nullable(),
    buyerOrders: z.array(entity),
    buyerOrderLists: z.record(z.string(), list),
    storeOrders: z.array(entity),
    storeOrderLists: z.record(z.string(), list),
  }),
};

const persistedStateSchema = z.object({
  ...SLICE_SCHEMAS,
  _persist: z.looseObject({ version: z.int().max(PERSISTED_STATE_VERSION) }),
});

/** Resolves undefined, a clean start, for corrupt or newer stored state. */
const migrateState = async (storedState, version) => {
  const state = await createMigrate(MIGRATIONS)(storedState, version);
  return persistedStateSchema.safeParse(state).success ? state : undefined;
};

export const createPersistConfig = storage => ({
  key: 'root',
  version: PERSISTED_STATE_VERSION,
  storage,
  whitelist: Object.keys(SLICE_SCHEMAS),
  migrate: migrateState,
  // After its default timeout, a slow read would overwrite the stored session.
  timeout: 0,
});
