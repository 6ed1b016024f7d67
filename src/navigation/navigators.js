import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

export const SCREEN_OPTIONS = { headerShown: false };

// A link to another order, listing or thread must not reuse a screen's state.
const getScreenId = ({ params }) =>
  params?.threadId ?? params?.orderId ?? params?.listingId ?? params?.storeId;

/** @param {Record<string, React.ComponentType>} screens By route name. */
export const renderStackScreens = screens =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      getId={getScreenId}
    />
  ));
