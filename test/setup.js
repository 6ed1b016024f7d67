import { configure } from '@testing-library/react-native';

jest.mock('socket.io-client', () => require('./fakes/socket'));

configure({ asyncUtilTimeout: 10_000 });
