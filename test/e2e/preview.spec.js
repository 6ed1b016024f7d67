import { expect, test } from './support';
import { signIn } from './support/account';

const WIDE_VIEWPORT = { width: 1440, height: 900 };

test('a wide window frames two phones beside the demo accounts', async ({
  openApp,
}) => {
  const page = await openApp(null, { viewport: WIDE_VIEWPORT });

  await page.goto('/');

  await expect(page.getByText('buyer@example.com')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(2);
});

test('an offline phone cannot reach the server', async ({ openApp }) => {
  const page = await openApp(null, { viewport: WIDE_VIEWPORT });
  await page.goto('/');
  const phone = page.getByRole('region', { name: 'First phone' });
  const app = phone.frameLocator('iframe');
  await app.getByRole('textbox', { name: 'Email' }).waitFor();
  await phone.getByRole('switch', { name: 'Offline' }).click();

  await signIn(app, { email: 'nobody@example.com', password: 'any-password' });

  await expect(app.getByText(/can’t reach Lastloaf/)).toBeVisible();
});

test('a narrow window shows the app alone', async ({ api, openApp }) => {
  const page = await openApp(await api.createBuyer());

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
});

test('a demo account button explains that the demo data is missing', async ({
  openApp,
}) => {
  const page = await openApp(null, { viewport: WIDE_VIEWPORT });
  await page.goto('/');

  await page
    .getByRole('region', { name: 'First phone' })
    .getByRole('button', { name: 'Buyer' })
    .click();

  await expect(page.getByRole('alert')).toContainText('demo data');
});
