import { configureStore } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppProviders from '../../src/navigation/AppProviders';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 34, left: 0 },
};

const services = {
  device: { getLocale: () => 'en-GB' },
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
};

/** Renders a shared component with the app's providers but no navigator or API. */
export const renderComponent = (element, { isOnline = true } = {}) => {
  const state = { connectivity: { isOnline }, session: { mode: 'buyer' } };
  const store = configureStore({ reducer: () => state });

  return render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <AppProviders config={{}} services={services} store={store}>
        {element}
      </AppProviders>
    </SafeAreaProvider>,
  );
};
