import { act, fireEvent, screen } from '@testing-library/react-native';
import VerifyPickupScreen from '../../../src/screens/operator/VerifyPickupScreen';
import { buildId, buildOrderItem, buildStoreOrder } from '../../fakes/fixtures';
import { changeAppState, fakeApi, renderScreen } from '../../helpers';
import { pressButton } from '../../helpers/interactions';

const VERIFY_ROUTE = 'POST /stores/{id}/verify-pickup';
const SUCCESS_TITLE = 'Order 1042 collected';
const order = buildStoreOrder({ status: 'completed' });
const details = { orderId: order.id, number: order.number };

const renderVerification = options => {
  fakeApi.onDefault(VERIFY_ROUTE, order);
  return renderScreen(VerifyPickupScreen, { mode: 'operator', ...options });
};

const renderWithPermission = (checkedStatus, requestedStatus) =>
  renderVerification({
    services: {
      permissions: {
        checkPermission: jest.fn().mockResolvedValue(checkedStatus),
        requestPermission: jest.fn().mockResolvedValue(requestedStatus),
      },
    },
  });

const getCodeField = () => screen.getByLabelText('Pickup code');
const getScanner = () =>
  screen.getByTestId('code-scanner', { includeHiddenElements: true });
const getRequestBodies = () =>
  fakeApi.getRequests(VERIFY_ROUTE).map(({ body }) => body);
const scanCode = code => act(async () => getScanner().props.onScan(code));

const typeCode = async code => {
  fireEvent.changeText(getCodeField(), code);
  await pressButton('Verify');
};

describe('typing', () => {
  test('ignores case and spaces', async () => {
    await renderVerification();

    await typeCode(' k7m 4xp');

    await screen.findByText(SUCCESS_TITLE);
    expect(getRequestBodies()).toEqual([{ code: 'K7M4XP' }]);
  });

  test('explains an incomplete code', async () => {
    await renderVerification();

    await typeCode('K7M');

    expect(
      await screen.findByText('A pickup code has 6 characters.'),
    ).toBeOnTheScreen();
  });

  test('keeps a wrong code for correction', async () => {
    fakeApi.fail(VERIFY_ROUTE, 422, { code: 'wrongPickupCode' });
    await renderVerification();

    await typeCode('K7M4XX');

    await screen.findByText(/That code doesn’t match/);
    expect(getCodeField()).toHaveDisplayValue('K7M4XX');
  });

  test('restricts the match to the order of the route', async () => {
    await renderVerification({ params: { orderId: order.id } });

    await typeCode('K7M4XP');

    await screen.findByText(SUCCESS_TITLE);
    expect(getRequestBodies()).toEqual([{ code: 'K7M4XP', orderId: order.id }]);
  });
});

describe('scanning', () => {
  // The delay before a code counts as scanned again must not pass by itself.
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));
  afterEach(() => Date.now.mockRestore());

  test('shows the quantity to hand over, without refunded units', async () => {
    fakeApi.on(VERIFY_ROUTE, {
      ...order,
      items: [buildOrderItem({ quantity: 3, refundedQuantity: 1 })],
    });
    await renderVerification();

    await scanCode('K7M4XP');

    expect(await screen.findByText('2 ×')).toBeOnTheScreen();
  });

  test('ignores repeated frames', async () => {
    fakeApi.fail(VERIFY_ROUTE, 422, { code: 'wrongPickupCode' });
    await renderVerification();
    await scanCode('K7M4XP');
    await screen.findByText(/That code doesn’t match/);

    await scanCode('K7M4XP');

    expect(getRequestBodies()).toHaveLength(1);
  });

  test('retries a failed code that returns to the view', async () => {
    fakeApi.disconnect(VERIFY_ROUTE);
    await renderVerification();
    await scanCode('K7M4XP');
    await screen.findByText(/can’t reach Lastloaf/);
    fakeApi.on(VERIFY_ROUTE, order);
    Date.now.mockReturnValue(Date.now() + 3000);

    await scanCode('K7M4XP');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('accepts any order from the next customer', async () => {
    await renderVerification({ params: { orderId: order.id } });
    await scanCode('K7M4XP');
    await screen.findByText(SUCCESS_TITLE);
    fakeApi.on(VERIFY_ROUTE, { ...order, id: buildId(501), number: 1043 });

    await scanCode('ABC234');

    await screen.findByText('Order 1043 collected');
    expect(getRequestBodies().at(-1)).toEqual({ code: 'ABC234' });
  });

  test.each([
    ['alreadyCollected', 409, details, 'Order 1042 was already collected'],
    ['invalidTransition', 409, { status: 'refunded' }, /marked as refunded/],
    ['rateLimited', 429, undefined, /Too many tries/],
  ])('explains %s', async (code, status, errorDetails, expectedText) => {
    fakeApi.fail(VERIFY_ROUTE, status, { code, details: errorDetails });
    await renderVerification();

    await scanCode('K7M4XP');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('confirms an unconfirmed order, then completes it', async () => {
    fakeApi.fail(VERIFY_ROUTE, 409, { code: 'orderNotConfirmed', details });
    fakeApi.on('POST /orders/{id}/confirm', () => {
      fakeApi.on(VERIFY_ROUTE, order);
      return buildStoreOrder({ status: 'confirmed' });
    });
    await renderVerification();
    await scanCode('K7M4XP');

    await pressButton('Confirm and complete');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('starts once permission is granted', async () => {
    await renderWithPermission('denied', 'granted');

    await pressButton('Allow camera');

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
  });

  test('offers Settings after a refusal', async () => {
    await renderWithPermission('denied', 'denied');

    await pressButton('Allow camera');

    expect(
      await screen.findByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });

  test('opens Settings when permission is blocked', async () => {
    const { services } = await renderWithPermission('blocked');

    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('starts on return from Settings', async () => {
    const { services } = await renderWithPermission('blocked');
    await changeAppState('background');
    services.permissions.checkPermission.mockResolvedValue('granted');

    await changeAppState('active');

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
  });

  test('explains a camera failure', async () => {
    await renderVerification();

    fireEvent(getScanner(), 'error', new Error('no camera device'));

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });

  test('stops when the screen loses focus', async () => {
    const { navigationRef } = await renderVerification();

    await act(async () => navigationRef.navigate('Profile'));

    expect(getScanner()).toHaveProp('isActive', false);
  });

  test('stops in the background', async () => {
    await renderVerification();

    await changeAppState('background');

    expect(getScanner()).toHaveProp('isActive', false);
  });
});

test('verification is disabled offline', async () => {
  const { services } = await renderVerification();

  act(() => services.network.emitConnectivity(false));

  expect(screen.queryByTestId('code-scanner')).toBeNull();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});
