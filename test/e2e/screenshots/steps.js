import { fillField } from '../support/account';

// Each function returns a step: an async function of the scene's context.

const findVisible = locator => locator.filter({ visible: true }).first();

export const pressControl =
  (role, name) =>
  ({ page }) =>
    findVisible(page.getByRole(role, { name })).click();

export const pressButton = name => pressControl('button', name);

export const pressTab = name => pressControl('tab', name);

export const pressKey =
  key =>
  ({ page }) =>
    page.keyboard.press(key);

export const fillText =
  (label, value) =>
  ({ page }) =>
    fillField(page, label, value);

export const waitForText =
  text =>
  ({ page }) =>
    findVisible(page.getByText(text)).waitFor();

export const openMenuItem = name => [pressTab('Menu'), pressButton(name)];

export const scrollToText =
  text =>
  ({ page }) =>
    findVisible(page.getByText(text)).evaluate(element =>
      element.scrollIntoView(),
    );
