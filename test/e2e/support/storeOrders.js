export const getOrderCard = (page, { number }) =>
  page.getByRole('group', { name: `Order ${number}`, exact: true });

export const pressOrderAction = (page, order, name) =>
  getOrderCard(page, order).getByRole('button', { name, exact: true }).click();

export const confirmOrder = (page, order) =>
  pressOrderAction(page, order, 'Confirm');

export const markOrderReady = async (page, order) => {
  await page.getByRole('tab', { name: /^Confirmed/ }).click();
  await pressOrderAction(page, order, 'Mark ready');
};

/** Requires the Verify pickup screen to be open. */
export const enterPickupCode = async (page, code) => {
  await page.getByRole('textbox', { name: 'Pickup code' }).fill(code);
  await page.getByRole('button', { name: 'Verify', exact: true }).click();
};
