import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useRefetchTriggers } from '../../src/hooks/lifecycle/useRefetchTriggers';
import i18n from '../../src/i18n';
import AppLifecycle from '../../src/navigation/AppLifecycle';
import AppProviders from '../../src/navigation/AppProviders';
import { SCREEN_OPTIONS, Stack } from '../../src/navigation/navigators';
import { ROUTE_NAMES } from './routeNames';
import { TEST_CONFIG, createTestStore } from './store';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

afterEach(() => i18n.changeLanguage('en'));

const EmptyScreen = () => null;

const RefetchTriggers = () => {
  useRefetchTriggers();
  return null;
};

/** `options.context`, a result of `restartStore`, replaces the new store. */
const renderWithProviders = async (renderChildren, options) => {
  const context = options.context ?? (await createTestStore(options));
  const navigationRef = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <AppProviders
          config={TEST_CONFIG}
          services={context.services}
          store={context.store}
        >
          {renderChildren(navigationRef)}
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { ...context, navigationRef };
};

/** Renders `Component` as the route 'Subject', pushed on top of 'Tabs'. */
export const renderScreen = (Component, { params, ...options } = {}) =>
  renderWithProviders(
    navigationRef => (
      <NavigationContainer
        ref={navigationRef}
        initialState={{
          routes: [{ name: 'Tabs' }, { name: 'Subject', params }],
        }}
      >
        <RefetchTriggers />
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Subject" component={Component} />
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    ),
    options,
  );

/** Runs `useHook` in a screen; `result.current` is its latest value. */
export const renderAppHook = async (useHook, options) => {
  const result = { current: undefined };
  const HookScreen = () => {
    result.current = useHook();
    return null;
  };
  return { ...(await renderScreen(HookScreen, options)), result };
};

/** Renders the app-wide effects with no screen. */
export const renderLifecycle = (options = {}) =>
  renderWithProviders(() => <AppLifecycle />, options);

export const renderApp = (options = {}) => {
  // Required here because it loads every screen, which most tests do not need.
  const RootNavigator = require('../../src/navigation/RootNavigator').default;
  return renderWithProviders(
    navigationRef => (
      <>
        <AppLifecycle />
        <RootNavigator ref={navigationRef} />
      </>
    ),
    options,
  );
};
