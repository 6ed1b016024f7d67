import AllergenFilterScreen from '../screens/account/AllergenFilterScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import FollowUsScreen from '../screens/account/FollowUsScreen';
import LanguageScreen from '../screens/account/LanguageScreen';
import NotificationSettingsScreen from '../screens/account/NotificationSettingsScreen';
import PasswordScreen from '../screens/account/PasswordScreen';
import ProfileScreen from '../screens/account/ProfileScreen';
import SupportThreadScreen from '../screens/support/SupportThreadScreen';
import SupportThreadsScreen from '../screens/support/SupportThreadsScreen';

/** The screens of every mode's stack. */
export const SHARED_SCREENS = {
  Profile: ProfileScreen,
  Password: PasswordScreen,
  NotificationSettings: NotificationSettingsScreen,
  Language: LanguageScreen,
  AllergenFilter: AllergenFilterScreen,
  FollowUs: FollowUsScreen,
  DeleteAccount: DeleteAccountScreen,
  SupportThreads: SupportThreadsScreen,
  SupportThread: SupportThreadScreen,
};
