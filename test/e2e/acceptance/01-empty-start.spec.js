import { PASSWORD, createEmailAddress, expect, test } from '../support';
import { signUp } from '../support/account';

test('Empty start', async ({ openApp }) => {
  const page = await openApp(null, { permissions: ['geolocation'] });
  await signUp(page, {
    displayName: 'Maya Chen',
    email: createEmailAddress(),
    password: PASSWORD,
  });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('Not a crumb nearby')).toBeVisible();
  await expect(page.getByTestId('mascot-base')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Widen radius to 5 km' }),
  ).toBeVisible();
});
