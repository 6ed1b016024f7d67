export const openListingsTab = page =>
  page.getByRole('tab', { name: 'Listings' }).click();

export const openListingEditor = async page => {
  await openListingsTab(page);
  await page.getByRole('button', { name: 'New listing' }).click();
};

/** Matches the row of the listing `title`, in any status if none is given. */
export const getListingRow = (page, title, status = '') =>
  page.getByRole('button', { name: new RegExp(`^${title}, ${status}`) });

export const chooseListingAction = async (page, title, action) => {
  await getListingRow(page, title).click();
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: action })
    .click();
};

/** Fills the editor's text fields; `fields` maps their labels to values. */
export const fillFields = async (page, fields) => {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
};
