import { readTestSettings } from './testStack';

/** Runs in the page. */
const reportOffline = () => {
  Object.defineProperty(navigator, 'onLine', {
    value: false,
    configurable: true,
  });
  dispatchEvent(new Event('offline'));
};

/**
 * Makes the API unreachable and reports the device as offline, while the preview's own
 * files still load, so that the app can restart offline.
 */
export const blockApi = async page => {
  const apiUrl = readTestSettings().urls.api;

  await page.route(`${apiUrl}/**`, route =>
    route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.addInitScript(reportOffline);
  await page.evaluate(reportOffline);
};
