import { FORM_STATES } from '../states';
import { fillText, pressButton, waitForText } from '../steps';

const submitSignIn = pressButton(/^Sign in$/);
const openSignUp = pressButton('Create an account');
const openEmailLink = pressButton('Email me a sign-in link');

export const AUTH_SCENES = [
  { screen: 'SignIn', states: FORM_STATES },
  {
    screen: 'SignIn',
    name: 'refused',
    steps: [
      fillText('Email', 'nobody@example.com'),
      fillText('Password', 'wrong password'),
      submitSignIn,
    ],
  },
  { screen: 'SignUp', steps: [openSignUp], states: FORM_STATES },
  {
    screen: 'SignUp',
    name: 'invalid',
    steps: [openSignUp, pressButton('Create account')],
  },
  { screen: 'EmailLink', steps: [openEmailLink], states: FORM_STATES },
  {
    screen: 'EmailLink',
    name: 'sent',
    steps: [
      pressButton('Forgot password?'),
      fillText('Email', 'maya.chen@example.com'),
      pressButton('Send link'),
      waitForText('Check your email'),
    ],
  },
  {
    screen: 'EmailLinkRedeem',
    options: { link: 'sign-in?code=unknown' },
    steps: [waitForText('Get a new link')],
  },
];
