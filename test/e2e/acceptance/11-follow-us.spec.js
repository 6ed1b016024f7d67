import { expect, test } from '../support';
import { openMenuItem } from '../support/account';

test('Follow us', async ({ api, openApp }) => {
  const { items: links } = await api.get(null, '/social-links');
  const { url } = links.find(({ network }) => network === 'instagram');
  const page = await openApp(await api.createBuyer());
  // The browser answers for the external host, so the test needs no network.
  await page
    .context()
    .route(url, route => route.fulfill({ body: 'Social page' }));
  await openMenuItem(page, 'Follow us');

  const externalPage = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Instagram' }).click();

  await expect(await externalPage).toHaveURL(url);
});
