import accounts from '../../../dev/demo/accounts.json';
import { MAP_CENTER } from '../support';
import { RequestTracker } from './RequestTracker';
import { STATES } from './states';
import { LARGE_PHONE, applyDevice } from './variants';

const demoAccounts = new Map();

/** Resolves to the demo account of `role`: buyer, operator or support. */
export const getDemoAccount = async (api, role) => {
  if (!demoAccounts.has(role)) {
    const { email } = accounts.logins[role];
    const credentials = { email, password: accounts.password };
    demoAccounts.set(role, await api.post(null, '/auth/login', credentials));
  }
  return demoAccounts.get(role);
};

/**
 * Opens `scene` in `state`, and resolves to the context that its steps received.
 *
 * A scene is `{screen, name?, role?, setUp?, options?, steps?, request?, states?}`:
 * - `role` names a demo account; without one the app starts signed out.
 * - `setUp({api, account, origin})` creates data and resolves to `{account?, data?}` plus
 *   options of `openApp`. Scenes share the demo data, so one that writes creates its own.
 * - `request` matches the API path that the loading, error and empty states replace.
 */
export const openScene = async (fixtures, scene, state = 'populated') => {
  const { api, openApp, origin, stack } = fixtures;
  const demoAccount = scene.role && (await getDemoAccount(api, scene.role));
  const {
    account = demoAccount,
    data,
    ...options
  } = (await scene.setUp?.({ api, account: demoAccount, origin })) ?? {};
  const context = { api, stack, account, data };

  await openApp(account, {
    point: MAP_CENTER,
    ...scene.options,
    ...options,
    beforeLoad: async page => {
      context.page = page;
      context.requests = new RequestTracker(page);
      context.devTools = await page.context().newCDPSession(page);
      await applyDevice(page, context.devTools, LARGE_PHONE);
      await STATES[state].beforeLoad?.(context, scene);
    },
  });
  await context.page
    .getByRole('button')
    .or(context.page.getByRole('tab'))
    .first()
    .waitFor();
  for (const step of (scene.steps ?? []).flat()) {
    await step(context);
  }
  await context.page.mouse.move(0, 0);
  await context.requests.waitUntilIdle();
  await STATES[state].afterSteps?.(context);
  return context;
};
