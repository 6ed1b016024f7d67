import { expect, test } from './support';
import { expectAccessible } from './support/accessibility';

const findControl = (page, role, name) =>
  page.getByRole(role, { name }).filter({ visible: true }).first();

/** Presses each `[role, name]` in turn, and checks every screen on the way. */
const checkScreens = async (page, controls) => {
  for (const [role, name] of controls) {
    await test.step(`screen with ${role} ${name}`, async () => {
      await expect(findControl(page, role, name)).toBeVisible();
      await expectAccessible(page);
    });
    await findControl(page, role, name).click();
  }
  await expectAccessible(page);
};

for (const colorScheme of ['light', 'dark']) {
  // A fade would be measured as low contrast.
  const options = { colorScheme, reducedMotion: 'reduce' };

  test.describe(`in the ${colorScheme} scheme`, () => {
    test('the sign-in screens are accessible', async ({ openApp }) => {
      const page = await openApp(null, options);

      await checkScreens(page, [
        ['button', /Create an account/],
        ['button', 'Create account'],
      ]);
    });

    test('the screens of a purchase are accessible', async ({
      api,
      openApp,
    }) => {
      const listing = await api.createListing(await api.createStore());
      const page = await openApp(await api.createBuyer(), options);

      await checkScreens(page, [
        ['button', 'Filters'],
        ['button', /^Show/],
        ['button', new RegExp(`^${listing.title}`)],
        ['button', /^Add to cart/],
        ['button', 'Checkout'],
      ]);
    });

    test('the order and account screens are accessible', async ({
      api,
      openApp,
    }) => {
      const store = await api.createStore();
      const order = await api.createPaidOrder(await api.createListing(store));
      const page = await openApp(order.buyer, {
        ...options,
        link: `orders/${order.id}`,
      });

      await checkScreens(page, [
        ['button', 'Cancel order'],
        ['button', /^Keep/],
        ['button', 'Get help'],
        ['button', 'Back'],
        ['button', 'Back'],
        ['tab', 'Orders'],
        ['tab', 'Menu'],
        ['button', 'Notifications'],
      ]);
    });

    test('the store screens are accessible', async ({ api, openApp }) => {
      const store = await api.createStore();
      await api.createPaidOrder(await api.createListing(store));
      const page = await openApp(store.operator, options);

      await checkScreens(page, [
        ['button', /^Order \d+/],
        ['button', 'Back'],
        ['tab', 'Verify'],
        ['tab', 'Sales'],
        ['tab', 'Listings'],
        ['button', 'New listing'],
        ['button', 'Back'],
        ['tab', 'Menu'],
        ['button', /Store settings/],
      ]);
    });

    test('the agent’s screens are accessible', async ({ api, openApp }) => {
      await api.post(await api.createBuyer(), '/support/threads', {
        body: 'Where is the shop?',
      });
      const page = await openApp(await api.createAgent(), options);

      await checkScreens(page, [
        ['button', /Where is the shop/],
        ['button', 'Back'],
        ['tab', 'Orders'],
      ]);
    });
  });
}
