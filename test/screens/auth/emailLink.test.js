import { screen, waitFor } from '@testing-library/react-native';

import {
  selectEmailLink,
  selectIsSignedIn,
} from '../../../src/redux/sessionSlice';
import EmailLinkRedeemScreen from '../../../src/screens/auth/EmailLinkRedeemScreen';
import EmailLinkScreen from '../../../src/screens/auth/EmailLinkScreen';
import { buildSession } from '../../fakes/fixtures';
import {
  callEndpoint,
  createTestStore,
  fakeApi,
  renderScreen,
} from '../../helpers';
import { expectText, pressButton } from '../../helpers/interactions';

const REQUEST_ROUTE = 'POST /auth/email-link';
const REDEEM_ROUTE = 'POST /auth/email-link/redeem';
const email = 'maya@example.com';

beforeEach(() => fakeApi.on(REQUEST_ROUTE, { verifier: 'first' }, 202));

describe('EmailLinkScreen', () => {
  const sendLink = async () => {
    const context = await renderScreen(EmailLinkScreen, {
      user: null,
      params: { email },
    });
    await pressButton('Send link');
    await screen.findByText('Check your email');
    return context;
  };

  test('the confirmation names the address', async () => {
    await sendLink();

    await expectText(/We sent a link to maya@example.com/);
  });

  test('resending stores the new verifier', async () => {
    const { store } = await sendLink();
    fakeApi.on(REQUEST_ROUTE, { verifier: 'second' }, 202);

    await pressButton('Send it again');

    await waitFor(() =>
      expect(selectEmailLink(store.getState()).verifier).toBe('second'),
    );
  });

  test('a rate-limited resend shows the reason', async () => {
    await sendLink();
    fakeApi.fail(REQUEST_ROUTE, 429, { code: 'rateLimited' });

    await pressButton('Send it again');

    await expectText(/Too many tries/);
  });
});

describe('EmailLinkRedeemScreen', () => {
  const params = { code: 'abc' };

  const openRequestedLink = async () => {
    const context = await createTestStore({ user: null });
    await callEndpoint(context.store, 'requestEmailLink', {
      email,
      isPasswordReset: true,
    });
    return renderScreen(EmailLinkRedeemScreen, { context, params });
  };

  test('a link without a verifier is explained as another device’s', async () => {
    await renderScreen(EmailLinkRedeemScreen, { user: null, params });

    await expectText('This link is for another device');
  });

  test('an expired link leads to a new request for the same purpose', async () => {
    fakeApi.fail(REDEEM_ROUTE, 401, { code: 'invalidEmailLink' });
    const { navigationRef } = await openRequestedLink();

    await pressButton('Get a new link');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EmailLink',
      params: { email, isPasswordReset: true },
    });
  });

  test('Retry redeems the link after a network error', async () => {
    fakeApi.disconnect(REDEEM_ROUTE);
    const { store } = await openRequestedLink();
    await screen.findByText('No connection');
    fakeApi.on(REDEEM_ROUTE, buildSession({ isNewUser: false }));

    await pressButton('Retry');

    await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(true));
  });
});
