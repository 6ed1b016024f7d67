import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

jest.mock('socket.io-client', () => require('./fakes/socket'));

configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop, where a list's render
// timer can fire outside act().
afterEach(cleanupAsync);

// The preset's version calls jest.now(), which throws if a frame that Redux
// requested for batching runs after a test file has ended.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), 0);
