import { screen, waitFor } from '@testing-library/react-native';

import { selectIsSignedIn } from '../../../src/redux/sessionSlice';
import SignInScreen from '../../../src/screens/auth/SignInScreen';
import SignUpScreen from '../../../src/screens/auth/SignUpScreen';
import { buildSession } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, fillField, pressButton } from '../../helpers/interactions';
import { showKeyboard } from '../../helpers/keyboard';

describe('SignInScreen', () => {
  const submitSignIn = async (email = 'maya@example.com') => {
    const context = await renderScreen(SignInScreen, { user: null });
    await fillField('Email', email);
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');
    return context;
  };

  test.each([' Maya@Example.com ', "o'neil+food@mail.example.co.uk"])(
    'email "%s" signs in',
    async email => {
      fakeApi.on('POST /auth/login', buildSession());

      const { store } = await submitSignIn(email);

      await waitFor(() =>
        expect(selectIsSignedIn(store.getState())).toBe(true),
      );
    },
  );

  test.each([
    ['', 'This is required.'],
    ['maya', 'Enter an email like you@example.com.'],
    ['maya@example', 'Enter an email like you@example.com.'],
  ])('email "%s" shows a field error', async (email, expectedMessage) => {
    await submitSignIn(email);

    await expectText(expectedMessage);
  });

  test('refused credentials keep the input', async () => {
    fakeApi.fail('POST /auth/login', 401, { code: 'invalidCredentials' });

    await submitSignIn();

    await expectText('That email and password don’t match.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'maya@example.com',
    );
  });

  test('the keyboard collapses the header', async () => {
    await renderScreen(SignInScreen, { user: null });
    const tagline = screen.getByText(/Good food from local shops/);

    await showKeyboard();

    expect(tagline).not.toBeOnTheScreen();
  });

  test('"Forgot password?" passes the typed email on', async () => {
    const { navigationRef } = await renderScreen(SignInScreen, { user: null });
    await fillField('Email', 'maya@example.com');

    await pressButton('Forgot password?');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EmailLink',
      params: { email: 'maya@example.com', isPasswordReset: true },
    });
  });
});

describe('SignUpScreen', () => {
  const submitSignUp = async ({
    password = 'correct horse',
    services,
  } = {}) => {
    await renderScreen(SignUpScreen, { user: null, services });
    await fillField('Name', 'Maya');
    await fillField('Email', 'maya@example.com');
    await fillField('Password', password);
    await pressButton('Create account');
  };

  test('registration sends the device language', async () => {
    fakeApi.on('POST /auth/register', buildSession(), 201);

    await submitSignUp({ services: { device: { getLocale: () => 'es-MX' } } });

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /auth/register')).toMatchObject([
        { body: { language: 'es' } },
      ]),
    );
  });

  test('a short password shows the minimum length', async () => {
    await submitSignUp({ password: 'short' });

    await expectText('Use at least 8 characters.');
  });

  test('a registered email suggests signing in', async () => {
    fakeApi.fail('POST /auth/register', 409, { code: 'emailTaken' });

    await submitSignUp();

    await expectText(/already has an account/);
  });
});
