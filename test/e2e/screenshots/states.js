import { blockApi, expect } from '../support';
import { lengthenTexts } from './longText';

export const FORM_STATES = ['populated', 'offline'];
export const DETAIL_STATES = [...FORM_STATES, 'longText', 'loading', 'error'];
export const LIST_STATES = [...DETAIL_STATES, 'empty'];
export const TEXT_STATES = ['populated', 'longText'];

const interceptReads = ({ page, stack }, pathPattern, handleRoute) =>
  page.route(
    url => url.origin === stack.urls.api && pathPattern.test(url.pathname),
    route =>
      route.request().method() === 'GET'
        ? handleRoute(route)
        : route.fallback(),
  );

const respondWith = (status, json) => (context, scene) =>
  interceptReads(context, scene.request, route =>
    route.fulfill({ status, json }),
  );

const waitForContent = ({ page }) =>
  expect(
    page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .filter({ visible: true }),
  ).toHaveCount(0);

const goOffline = async context => {
  await waitForContent(context);
  await context.requests.waitUntilIdle();
  await blockApi(context.page);
};

/** How each state is produced: `beforeLoad` precedes the app's start, `afterSteps` the screenshots. */
export const STATES = {
  populated: { afterSteps: waitForContent },
  offline: { afterSteps: goOffline },
  longText: {
    // Photos and tiles are the API's only paths with a file extension.
    beforeLoad: context =>
      interceptReads(context, /^(?!\/countries)[^.]+$/, async route => {
        const response = await route.fetch();
        const body = await response.text();
        await route.fulfill({ response, body: body && lengthenTexts(body) });
      }),
    afterSteps: waitForContent,
  },
  loading: {
    beforeLoad: (context, scene) =>
      interceptReads(context, scene.request, route =>
        context.requests.ignore(route.request()),
      ),
  },
  error: {
    beforeLoad: respondWith(500, { code: 'internalError', message: '' }),
    afterSteps: waitForContent,
  },
  notFound: {
    beforeLoad: respondWith(404, { code: 'notFound', message: '' }),
    afterSteps: waitForContent,
  },
  empty: {
    beforeLoad: respondWith(200, { items: [], nextCursor: null }),
    afterSteps: waitForContent,
  },
  offlineUncached: {
    beforeLoad: (context, scene) =>
      interceptReads(context, scene.request, route => route.abort()),
    afterSteps: goOffline,
  },
};
