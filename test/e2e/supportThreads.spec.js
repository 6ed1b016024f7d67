import { expect, test } from './support';
import { openMenuItem } from './support/account';

const sendMessage = async (page, body) => {
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(field).toBeEmpty();
};

const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

test('a conversation updates live until the agent closes it', async ({
  api,
  openApp,
}) => {
  const buyer = await api.createBuyer();
  const question = `Can I pay in cash? ${buyer.user.id}`;
  const agentPage = await openApp(await api.createAgent());
  const buyerPage = await openApp(buyer);
  await openMenuItem(buyerPage, 'Help and support');
  await buyerPage.getByRole('button', { name: 'New conversation' }).click();

  await sendMessage(buyerPage, question);
  await agentPage.getByRole('button', { name: question }).click();
  await sendMessage(agentPage, 'Only by card, in the app.');
  await expect(
    getVisibleText(buyerPage, 'Only by card, in the app.'),
  ).toBeVisible();
  await agentPage.getByRole('button', { name: 'Close conversation' }).click();

  await expect(
    buyerPage.getByText('This conversation is closed.'),
  ).toBeVisible();
});

test('"Get help" links the thread to the order', async ({ api, openApp }) => {
  const listing = await api.createListing(await api.createStore());
  const order = await api.createPaidOrder(listing);
  const page = await openApp(order.buyer, { link: `orders/${order.id}` });
  await page.getByRole('button', { name: 'Get help' }).click();

  await sendMessage(page, 'I am running late.');

  await expect(
    page.getByRole('button', { name: `Order ${order.number}` }),
  ).toBeVisible();
});

for (const mode of ['buyer', 'operator']) {
  test(`the inbox is hidden in ${mode} mode without the support role`, async ({
    api,
    openApp,
  }) => {
    const { operator } = await api.createStore();
    const page = await openApp(operator, { mode });

    await page.getByRole('tab', { name: 'Menu' }).click();

    await expect(page.getByRole('button', { name: 'Switch to' })).toBeVisible();
    await expect(page.getByText(/Inbox|support mode/)).toHaveCount(0);
  });
}
