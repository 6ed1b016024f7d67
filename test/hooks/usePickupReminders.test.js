import { waitFor } from '@testing-library/react-native';

import { usePickupReminders } from '../../src/hooks/lifecycle/usePickupReminders';
import { notificationPermissionChanged } from '../../src/redux/deviceSlice';
import {
  buildBuyerOrder,
  buildId,
  buildInstant,
  buildPage,
  buildUser,
} from '../fakes/fixtures';
import { fakeApi, renderAppHook } from '../helpers';

const ORDER = buildBuyerOrder();
const REMINDER_ID = `pickup-reminder:${ORDER.id}`;

const renderReminders = async ({ orders, scheduledIds = [], user }) => {
  fakeApi.on('GET /orders', buildPage(orders));
  const { services } = await renderAppHook(usePickupReminders, {
    user,
    actions: [notificationPermissionChanged('granted')],
    services: { notifications: { getScheduledIds: async () => scheduledIds } },
  });
  return services.notifications;
};

test('an open order is scheduled 30 minutes before its window', async () => {
  const { scheduleNotification } = await renderReminders({ orders: [ORDER] });

  await waitFor(() =>
    expect(scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        link: `orders/${ORDER.id}`,
        timestamp: Date.parse(ORDER.pickupStart) - 30 * 60_000,
      }),
    ),
  );
});

test('a reminder whose time has passed is not scheduled', async () => {
  const imminentOrder = buildBuyerOrder({
    id: buildId(1),
    pickupStart: buildInstant(20),
  });

  const { scheduleNotification } = await renderReminders({
    orders: [imminentOrder, ORDER],
  });

  await waitFor(() =>
    expect(scheduleNotification.mock.calls.map(([{ id }]) => id)).toEqual([
      REMINDER_ID,
    ]),
  );
});

test.each([
  ['the order is no longer open', { orders: [] }],
  [
    'notifications are turned off',
    { orders: [ORDER], user: buildUser({ pushEnabled: false }) },
  ],
])('a reminder is cancelled when %s', async (_cause, options) => {
  const { cancelNotification } = await renderReminders({
    scheduledIds: [REMINDER_ID],
    ...options,
  });

  await waitFor(() =>
    expect(cancelNotification).toHaveBeenCalledWith(REMINDER_ID),
  );
});
