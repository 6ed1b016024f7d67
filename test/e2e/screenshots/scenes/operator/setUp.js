import { runServerCommand } from '../../../../../dev/stack/serverCommands';

export const createEmptyStore = async ({ api }) => ({
  account: (await api.createStore()).operator,
});

export const createDraftStore = async ({ api }) => ({
  account: (await api.createStore({ isActive: false })).operator,
});

export const createSuspendedStore = async ({ api }) => {
  const store = await api.createStore();
  await api.createListing(store);
  await runServerCommand(['flask', 'suspend-store', store.id], {
    env: api.stack.environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return { account: store.operator };
};

/** Returns a `setUp` for a new store whose one order, `data`, is made by `api[methodName]`. */
export const createStoreWithOrder =
  methodName =>
  async ({ api }) => {
    const listing = await api.createListing(await api.createStore());
    const order = await api[methodName](listing, { quantity: 2 });
    return { account: order.operator, data: order };
  };
