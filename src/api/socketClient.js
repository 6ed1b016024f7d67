import { io } from 'socket.io-client';

/**
 * Opens a socket that reconnects after network failures until it is closed.
 * @param {{apiUrl: string, token: string, deviceToken: string}} options
 */
export const openSocket = ({ apiUrl, token, deviceToken }) =>
  io(apiUrl, {
    transports: ['websocket'],
    auth: { token, deviceToken },
    forceNew: true,
  });
