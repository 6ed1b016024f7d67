import { render, screen } from '@testing-library/react-native';

import App from '../App';
import { TEST_CONFIG, createSeededServices } from './helpers';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// App owns its store, so the cache timers cannot be cleared through it.
jest.useFakeTimers();

test('a cold start restores the stored session', async () => {
  const services = await createSeededServices({ mode: 'operator' });

  render(<App config={TEST_CONFIG} services={services} />);

  expect(
    await screen.findByRole('button', { name: 'Listings' }),
  ).toBeOnTheScreen();
});
