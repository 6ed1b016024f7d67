import { act } from '@testing-library/react-native';
import { renderScreen } from '../helpers';

/** Renders `element` as the content of a pushed screen. */
export const renderComponent = async (element, { isOnline = true } = {}) => {
  const context = await renderScreen(() => element);
  await act(async () => context.services.network.emitConnectivity(isOnline));
  return context;
};
