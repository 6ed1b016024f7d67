import { enterPickupCode } from '../../../support/storeOrders';
import { FORM_STATES } from '../../states';
import { pressButton, pressTab, waitForText } from '../../steps';
import { createStoreWithOrder } from './setUp';

const openScanner = pressTab('Verify');

const blockCamera = ({ page }) =>
  page.evaluate(() =>
    localStorage.setItem('preview:permission:camera', 'blocked'),
  );

const createResultScene = (name, methodName, expectedText) => ({
  name,
  setUp: createStoreWithOrder(methodName),
  steps: [
    openScanner,
    ({ page, data: order }) => enterPickupCode(page, order.pickupCode),
    waitForText(expectedText),
  ],
});

export const PICKUP_SCENES = [
  { steps: [openScanner], states: FORM_STATES },
  { name: 'cameraDenied', options: { permissions: [] }, steps: [openScanner] },
  { name: 'cameraBlocked', steps: [blockCamera, openScanner] },
  {
    name: 'expectedOrder',
    steps: [pressTab('Ready'), pressButton('Verify pickup')],
  },
  {
    name: 'wrongCode',
    steps: [
      openScanner,
      ({ page }) => enterPickupCode(page, 'K7M2QX'),
      ({ page }) => page.getByRole('alert').first().waitFor(),
    ],
  },
  createResultScene('collected', 'createReadyOrder', 'Next customer'),
  createResultScene('notConfirmed', 'createPaidOrder', 'isn’t confirmed yet'),
  createResultScene('usedCode', 'createCompletedOrder', 'already collected'),
].map(scene => ({
  screen: 'VerifyPickup',
  options: { permissions: ['camera'] },
  ...scene,
}));
