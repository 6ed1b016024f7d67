import {
  DETAIL_STATES,
  FORM_STATES,
  LIST_STATES,
  TEXT_STATES,
} from '../states';
import { openMenuItem, pressButton, pressTab } from '../steps';

const signUpBuyer = async ({ api }) => ({ account: await api.createBuyer() });

export const ACCOUNT_SCENES = [
  {
    screen: 'Menu',
    steps: [pressTab('Menu')],
    request: /^\/me\/impact$/,
    states: DETAIL_STATES,
  },
  {
    screen: 'Menu',
    name: 'newAccount',
    setUp: signUpBuyer,
    steps: [pressTab('Menu')],
  },
  { screen: 'Menu', name: 'signOut', steps: [openMenuItem('Sign out')] },
  {
    screen: 'Profile',
    steps: [openMenuItem(/profile/i)],
    states: [...TEXT_STATES, 'offline'],
  },
  {
    screen: 'Password',
    steps: [openMenuItem('Password')],
    states: FORM_STATES,
  },
  {
    screen: 'NotificationSettings',
    steps: [openMenuItem('Notifications')],
    states: [...TEXT_STATES, 'offline'],
  },
  { screen: 'Language', steps: [openMenuItem('Language')] },
  {
    screen: 'AllergenFilter',
    steps: [openMenuItem('Allergen filter')],
    states: FORM_STATES,
  },
  {
    screen: 'FollowUs',
    steps: [openMenuItem('Follow us')],
    request: /^\/social-links$/,
    states: LIST_STATES.filter(state => state !== 'longText'),
  },
  {
    screen: 'DeleteAccount',
    steps: [openMenuItem('Delete account')],
    states: FORM_STATES,
  },
  {
    screen: 'DeleteAccount',
    name: 'dialog',
    steps: [openMenuItem('Delete account'), pressButton('Delete my account')],
  },
].map(scene => ({ role: 'buyer', ...scene }));
