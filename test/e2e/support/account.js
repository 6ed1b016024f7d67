/** Screens below the top one stay in the page, so a label can match several fields. */
export const fillField = (page, label, value) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);

export const signIn = async (page, { email, password }) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

export const signUp = async (page, { displayName, email, password }) => {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await fillField(page, 'Name', displayName);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('button', { name: 'Create account' }).click();
};

export const openMenuItem = async (page, name) => {
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name }).click();
};

export const signOut = async page => {
  await openMenuItem(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
};
