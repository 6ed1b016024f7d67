import { createEmailAddress, expect, test } from './support';
import { fillField, signIn, signOut, signUp } from './support/account';

const requestLink = async (page, email, buttonName) => {
  await fillField(page, 'Email', email);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(
    page.getByRole('heading', { name: 'Check your email' }),
  ).toBeVisible();
};

/** Opens the email's link in a new tab of the device that shows `page`. */
const openEmailLink = async (page, email) => {
  const browserPage = await page.context().newPage();
  await browserPage.goto(email.links.find(link => link.includes('/sign-in')));
  await browserPage.getByRole('link', { name: 'Open Lastloaf' }).click();
  await page.bringToFront();
};

test('signing up leads to the location prompt', async ({ openApp }) => {
  const page = await openApp(null);

  await signUp(page, {
    displayName: 'Maya Chen',
    email: createEmailAddress(),
    password: 'correct horse',
  });

  await expect(
    page.getByRole('button', { name: 'Use my location' }),
  ).toBeVisible();
});

test('an email link signs a returning user in to Home', async ({
  api,
  inbox,
  openApp,
  origin,
}) => {
  const buyer = await api.createBuyer();
  await api.patch(buyer, '/me', { homePoint: origin });
  const page = await openApp(null);
  await requestLink(page, buyer.email, 'Email me a sign-in link');

  await openEmailLink(page, await inbox.waitForEmail(buyer.email, /Sign in/));

  // Proving the address for the first time clears the unverified password.
  await expect(
    page.getByRole('heading', { name: 'Choose a password' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});

test('an email link is refused on another device', async ({
  inbox,
  openApp,
}) => {
  const address = createEmailAddress();
  await requestLink(await openApp(null), address, 'Email me a sign-in link');
  const otherPage = await openApp(null);
  await expect(
    otherPage.getByRole('heading', { name: 'Lastloaf' }),
  ).toBeVisible();

  await openEmailLink(otherPage, await inbox.waitForEmail(address, /Sign in/));

  await expect(
    otherPage.getByRole('heading', { name: 'This link is for another device' }),
  ).toBeVisible();
});

test('a password reset by email link allows signing in', async ({
  api,
  inbox,
  openApp,
  origin,
}) => {
  const { email, ...buyer } = await api.createBuyer();
  await api.patch(buyer, '/me', { homePoint: origin });
  const password = 'a new password';
  const page = await openApp(null);
  await requestLink(page, email, 'Forgot password?');
  await openEmailLink(page, await inbox.waitForEmail(email, /Sign in/));
  await fillField(page, 'New password', password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await signOut(page);

  await signIn(page, { email, password });

  await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});
