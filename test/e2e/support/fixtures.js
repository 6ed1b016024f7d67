import { test as baseTest, expect } from '@playwright/test';
import { SESSION_REQUEST_KEY } from '../../../dev/preview/storageKeys';
import { Inbox } from './Inbox';
import { MAP_PLACE, allocatePoint } from './points';
import { TestApi } from './TestApi';
import { readTestSettings } from './testStack';

const getDefaultMode = account =>
  ['support', 'operator'].find(role => account?.user.roles.includes(role)) ??
  'buyer';

const buildStorageState = (previewUrl, { account, mode, point }) => {
  const value = JSON.stringify({
    session: account && { token: account.token, user: account.user, mode },
    place: account && point && { name: MAP_PLACE.name, point },
  });
  return {
    cookies: [],
    origins: [
      {
        origin: previewUrl,
        localStorage: [{ name: SESSION_REQUEST_KEY, value }],
      },
    ],
  };
};

export const test = baseTest.extend({
  stack: [({}, provide) => provide(readTestSettings()), { scope: 'worker' }],

  origin: ({ stack }, provide) => provide(allocatePoint(stack.dataDirectory)),

  api: ({ request, stack, origin }, provide) =>
    provide(new TestApi(request, stack, origin)),

  /** An active listing of a new store at `origin`. */
  listing: async ({ api }, provide) =>
    provide(await api.createListing(await api.createStore())),

  inbox: ({ request, stack }, provide) =>
    provide(new Inbox(request, stack.urls.mailInbox)),

  /**
   * `openApp(account, options)` opens the app in a new browser context, signed out if
   * `account` is null. `point: null` leaves the account without a place; `link` is an app
   * link path; `beforeLoad(page)` runs before the app starts; other options go to the
   * context. An uncaught page error fails the test.
   */
  openApp: async ({ browser, stack, origin }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (account, options = {}) => {
      const {
        mode = getDefaultMode(account),
        point = origin,
        link,
        beforeLoad,
        ...contextOptions
      } = options;
      const { lat: latitude, lng: longitude } = point ?? origin;
      const context = await browser.newContext({
        baseURL: stack.urls.preview,
        geolocation: { latitude, longitude },
        storageState: buildStorageState(stack.urls.preview, {
          account,
          mode,
          point,
        }),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', event => pageErrors.push(event.error().stack));
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(link ? `/open/${link}` : '/app/');
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
