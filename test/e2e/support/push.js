const SOCKET_CONNECT_PACKET = '40';

const waitForSocketConnection = async page => {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) =>
    payload.startsWith(SOCKET_CONNECT_PACKET),
  );
};

/** Restarts the app, and resolves once its device is registered and connected. */
export const waitForPushConnection = async page => {
  await page.getByRole('heading').first().waitFor();
  // Unloading first keeps the waits from matching the previous start's requests.
  await page.goto('about:blank');
  await Promise.all([
    waitForSocketConnection(page),
    page.waitForResponse(
      response =>
        response.request().method() === 'PUT' &&
        response.url().includes('/devices/'),
    ),
    page.goto('/app/'),
  ]);
};

export const getPushTitles = page =>
  page.evaluate(() => window.shownNotifications.map(({ title }) => title));
