import { readTestSettings } from './testStack';

/** Runs in the page. Without `isOnline`, it restores the last value after a reload. */
const applyConnectivity = (isOnline = sessionStorage.isOnline === 'true') => {
  sessionStorage.isOnline = isOnline;
  Object.defineProperty(navigator, 'onLine', {
    value: isOnline,
    configurable: true,
  });
  dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
};

/**
 * Makes the API unreachable and reports the device as offline, while the preview's own
 * files still load, so that the app can restart offline. Resolves to a function that undoes it.
 */
export const blockApi = async page => {
  const apiUrl = readTestSettings().urls.api;
  let isBlocked = true;
  await page.route(`${apiUrl}/**`, route =>
    isBlocked ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.routeWebSocket(/socket\.io/, socket =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  await page.addInitScript(applyConnectivity);
  await page.evaluate(applyConnectivity, false);

  return async () => {
    isBlocked = false;
    await page.evaluate(applyConnectivity, true);
  };
};
