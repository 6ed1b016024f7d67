export const getPaymentSheet = page =>
  page.getByRole('dialog', { name: 'Pay and reserve' });

export const getPickupCode = page =>
  page.getByRole('img', { name: /^Pickup code:/ });

export const getTimelineStep = (page, status) =>
  page.getByRole('listitem', { name: new RegExp(`^${status}, \\d`) });

/** Goes from Home to the cart, with the listing titled `title` in it. */
export const addToCart = async (page, title) => {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await page.getByRole('button', { name: /^Add to cart/ }).click();
};

/** Goes from Home to the payment sheet. */
export const checkOut = async (page, title) => {
  await addToCart(page, title);
  await page.getByRole('button', { name: 'Checkout' }).click();
};

export const payByCard = async (page, cardNumber) => {
  const sheet = getPaymentSheet(page);
  const expiryYear = new Date().getFullYear() + 2;
  await sheet.getByLabel('Card number').fill(cardNumber);
  await sheet.getByLabel('Expiry').fill(`08/${expiryYear}`);
  await sheet.getByLabel('Security code').fill('123');
  await sheet.getByRole('button', { name: /^Pay / }).click();
};
