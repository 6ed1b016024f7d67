import { REFUSAL_RETRY_DELAY_MS, openSocket } from '../../src/api/socketClient';
import { getLatestSocket } from '../fakes/socket';

jest.useFakeTimers();

const openRefusedSocket = () => {
  const closeSocket = openSocket({}, {});
  getLatestSocket().emitFromServer('connect_error');
  return closeSocket;
};

test('a refused connection is retried', () => {
  openRefusedSocket();

  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(getLatestSocket().connect).toHaveBeenCalledTimes(1);
});

test('closing cancels the retry', () => {
  const closeSocket = openRefusedSocket();

  closeSocket();
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(getLatestSocket().connect).not.toHaveBeenCalled();
});
