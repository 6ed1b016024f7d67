import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { runServerCommand } from '../../../dev/stack/serverCommands';
import { HttpClient } from './HttpClient';
import {
  CARDS,
  PASSWORD,
  buildListingBody,
  buildStoreBody,
  createEmailAddress,
  getPhotoPath,
} from './testData';

/** Builds test data through the public API. An account is `{email, password, token, user}`. */
export class TestApi extends HttpClient {
  constructor(request, stack, origin) {
    super(request, stack.urls.api);
    this.stack = stack;
    this.origin = origin;
  }

  async createBuyer(overrides) {
    const body = {
      email: createEmailAddress(),
      password: PASSWORD,
      displayName: 'Maya Chen',
      ...overrides,
    };
    const session = await this.post(null, '/auth/register', body);
    return { email: body.email, password: body.password, ...session };
  }

  /** Returns `account` with a token that carries its current roles. */
  async refreshAccount(account) {
    return { ...account, ...(await this.post(account, '/auth/refresh')) };
  }

  async createAgent() {
    const account = await this.createBuyer({ displayName: 'Sam Okafor' });
    await runServerCommand(['flask', 'grant-support-role', account.email], {
      env: this.stack.environment,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return this.refreshAccount(account);
  }

  async createStore({ operator, isActive = true, ...overrides } = {}) {
    const owner =
      operator ?? (await this.createBuyer({ displayName: 'Rosa Alvarez' }));
    const store = await this.post(owner, '/stores', {
      ...buildStoreBody(this.origin),
      ...overrides,
    });
    return {
      ...(isActive ? await this.completePayoutSetup(owner, store) : store),
      operator: await this.refreshAccount(owner),
    };
  }

  async completePayoutSetup(operator, store) {
    const storePath = `/stores/${store.id}`;
    const { url } = await this.post(operator, `${storePath}/payout-onboarding`);
    await this.request.post(url, { form: {}, failOnStatusCode: true });
    return this.post(operator, `${storePath}/sync-payouts`);
  }

  /** Uploads dev/demo/photos/`name`.jpg and resolves to its URL. */
  async uploadPhoto(operator, name) {
    const { url } = await this.send(operator, '/photos', {
      method: 'POST',
      multipart: { file: fs.createReadStream(getPhotoPath(name)) },
    });
    return url;
  }

  async createListing(store, { photo = 'pastry-box', ...overrides } = {}) {
    const { operator } = store;
    const listing = await this.post(operator, `/stores/${store.id}/listings`, {
      ...buildListingBody(),
      photoUrls: photo ? [await this.uploadPhoto(operator, photo)] : [],
      ...overrides,
    });
    return { ...listing, operator };
  }

  /** Buys `quantity` of one listing, or of each listing in an array. */
  async createPaidOrder(listingOrListings, options = {}) {
    const listings = [listingOrListings].flat();
    const { quantity = 1, card = CARDS.success } = options;
    const buyer = options.buyer ?? (await this.createBuyer());
    const { order, payment } = await this.send(buyer, '/orders', {
      method: 'POST',
      headers: { 'Idempotency-Key': randomUUID() },
      data: {
        items: listings.map(({ id }) => ({ listingId: id, quantity })),
        expectedTotalCents:
          quantity * listings.reduce((sum, item) => sum + item.priceCents, 0),
      },
    });
    await this.confirmPayment(payment, card);
    return {
      ...(await this.post(buyer, `/orders/${order.id}/sync-payment`)),
      buyer,
      operator: listings[0].operator,
    };
  }

  async confirmPayment({ apiUrl, publishableKey, clientSecret }, card) {
    const [intentId] = clientSecret.split('_secret_');
    await this.request.post(
      `${apiUrl}/v1/payment_intents/${intentId}/confirm`,
      {
        failOnStatusCode: true,
        headers: { Authorization: `Bearer ${publishableKey}` },
        form: {
          client_secret: clientSecret,
          'payment_method_data[type]': 'card',
          'payment_method_data[card][number]': card,
          'payment_method_data[card][exp_month]': 12,
          'payment_method_data[card][exp_year]': new Date().getFullYear() + 1,
          'payment_method_data[card][cvc]': '123',
        },
      },
    );
  }

  async createConfirmedOrder(listing, options) {
    const order = await this.createPaidOrder(listing, options);
    return this.advanceOrder(order, `/orders/${order.id}/confirm`);
  }

  async createReadyOrder(listing, options) {
    const order = await this.createConfirmedOrder(listing, options);
    return this.advanceOrder(order, `/orders/${order.id}/mark-ready`);
  }

  async createCompletedOrder(listing, options) {
    const order = await this.createReadyOrder(listing, options);
    return this.advanceOrder(order, `/stores/${order.store.id}/verify-pickup`, {
      code: order.pickupCode,
    });
  }

  async advanceOrder(order, path, body) {
    return { ...order, ...(await this.post(order.operator, path, body)) };
  }
}
