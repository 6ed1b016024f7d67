import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from './src/components';
import AppLifecycle from './src/navigation/AppLifecycle';
import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';
import { createAppStore } from './src/redux/store';

const App = ({ config, services }) => {
  const [{ store, persistor }] = useState(() =>
    createAppStore({ config, services }),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders config={config} services={services} store={store}>
          <PersistGate persistor={persistor}>
            <ErrorBoundary>
              <AppLifecycle />
              {/* A retry must not rerun AppLifecycle, which would reopen the launch link. */}
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ErrorBoundary>
          </PersistGate>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
