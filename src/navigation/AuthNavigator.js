import EmailLinkRedeemScreen from '../screens/auth/EmailLinkRedeemScreen';
import EmailLinkScreen from '../screens/auth/EmailLinkScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import { SCREEN_OPTIONS, Stack, renderStackScreens } from './navigators';

const SCREENS = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  EmailLink: EmailLinkScreen,
  EmailLinkRedeem: EmailLinkRedeemScreen,
};

const AuthNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {renderStackScreens(SCREENS)}
  </Stack.Navigator>
);

export default AuthNavigator;
