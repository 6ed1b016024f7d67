import { io } from 'socket.io-client';

export const REFUSAL_RETRY_DELAY_MS = 10_000;

/**
 * Opens a socket that keeps reconnecting. Returns the function that closes it.
 * @param {{apiUrl: string, token: string, deviceToken: string}} options
 * @param {Record<string, Function>} listeners By event name.
 */
export const openSocket = ({ apiUrl, token, deviceToken }, listeners) => {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token, deviceToken },
    forceNew: true,
  });
  let retryTimer;

  Object.entries(listeners).forEach(([eventName, listener]) =>
    socket.on(eventName, listener),
  );
  // Socket.IO retries network failures, but not a refusal by the server,
  // which a database outage also causes.
  socket.on('connect_error', () => {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
};
