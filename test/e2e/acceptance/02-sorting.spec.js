import { expect, offsetPoint, test } from '../support';
import { getOfferCards } from '../support/browse';

test('Sorting', async ({ api, openApp, origin }) => {
  const farStore = await api.createStore({ point: offsetPoint(origin, 2.4) });
  const nearStore = await api.createStore({ point: offsetPoint(origin, 0.8) });
  await api.createListing(farStore, { title: 'Apple pie' });
  await api.createListing(nearStore, { title: 'Sourdough loaf' });

  const page = await openApp(await api.createBuyer());

  await expect(getOfferCards(page)).toHaveText([
    /Sourdough loaf.*0\.8 km/,
    /Apple pie.*2\.4 km/,
  ]);
});
