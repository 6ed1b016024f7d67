import { configure } from '@testing-library/react-native';

jest.mock('socket.io-client', () => require('./fakes/socket'));

configure({ asyncUtilTimeout: 10_000 });

// The preset's version calls jest.now(), which throws if a frame that Redux
// requested for batching runs after a test file has ended.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(Date.now()), 0);
