/** Replaces socket.io-client in every test, so that none opens a connection. */
export const io = jest.fn(() => {
  const listeners = new Map();
  return {
    on: (eventName, listener) => listeners.set(eventName, listener),
    connect: jest.fn(),
    disconnect: jest.fn(() => listeners.clear()),
    emitFromServer: (eventName, payload) => listeners.get(eventName)?.(payload),
  };
});

export const getLatestSocket = () => io.mock.results.at(-1)?.value;
