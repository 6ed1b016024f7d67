import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsSignedIn, selectMode } from '../redux/sessionSlice';
import { createNavigationTheme, useTheme } from '../theme';
import AuthNavigator from './AuthNavigator';
import BuyerNavigator from './BuyerNavigator';
import LinkRouter from './LinkRouter';
import { MODE_ROUTES } from './linkTargets';
import { SCREEN_OPTIONS, Stack } from './navigators';
import OperatorNavigator from './OperatorNavigator';
import SupportNavigator from './SupportNavigator';

const NAVIGATORS = {
  Auth: AuthNavigator,
  Buyer: BuyerNavigator,
  Operator: OperatorNavigator,
  Support: SupportNavigator,
};

const DOCUMENT_TITLE = { enabled: false };

const renderLayout = ({ children, navigation, state }) => (
  <>
    {children}
    <LinkRouter
      navigation={navigation}
      rootRouteName={state.routes[state.index].name}
    />
  </>
);

const RootNavigator = ({ ref }) => {
  const theme = useTheme();
  const isSignedIn = useSelector(selectIsSignedIn);
  const mode = useSelector(selectMode);
  const routeName = isSignedIn ? MODE_ROUTES[mode] : 'Auth';

  return (
    <NavigationContainer
      ref={ref}
      theme={createNavigationTheme(theme)}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={renderLayout}>
        <Stack.Screen
          name={routeName}
          component={NAVIGATORS[routeName]}
          options={{ animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
