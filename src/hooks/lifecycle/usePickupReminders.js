import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetOrdersInfiniteQuery } from '../../api';
import { useServices } from '../../context/ServicesProvider';
import { selectNotificationPermission } from '../../redux/deviceSlice';
import { selectUser } from '../../redux/sessionSlice';
import { getPageItems } from '../../utils/pages';
import { MINUTE_MS } from '../../utils/wallTime';
import { useFormatters } from '../useFormatters';

const REMINDER_ID_PREFIX = 'pickup-reminder:';
const REMINDER_LEAD_MS = 30 * MINUTE_MS;

const replaceReminders = async (notifications, reminders, signal) => {
  const scheduledIds = await notifications.getScheduledIds();
  if (signal.aborted) {
    return;
  }
  const obsoleteIds = scheduledIds.filter(
    id =>
      id.startsWith(REMINDER_ID_PREFIX) &&
      !reminders.some(reminder => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelNotification(id)),
    ...reminders
      .filter(reminder => reminder.timestamp > Date.now())
      .map(reminder => notifications.scheduleNotification(reminder)),
  ]);
};

/**
 * Keeps one local reminder scheduled for each open order. Its query also
 * stores the pickup codes for offline use before any order is opened.
 */
export const usePickupReminders = () => {
  const { t } = useTranslation('orders');
  const { formatTimeRange } = useFormatters();
  const { notifications } = useServices();
  const user = useSelector(selectUser);
  const permission = useSelector(selectNotificationPermission);
  const isEnabled = permission === 'granted' && Boolean(user?.pushEnabled);
  const { currentData: orderPages } = useGetOrdersInfiniteQuery(
    user ? 'active' : skipToken,
  );

  useEffect(() => {
    if (!orderPages) {
      return undefined;
    }
    const orders = isEnabled ? getPageItems(orderPages) : [];
    const reminders = orders.map(order => ({
      id: REMINDER_ID_PREFIX + order.id,
      title: t('reminder.title'),
      body: t('reminder.body', {
        store: order.store.name,
        times: formatTimeRange(order, order.store.timeZone),
      }),
      link: `orders/${order.id}`,
      timestamp: Date.parse(order.pickupStart) - REMINDER_LEAD_MS,
    }));
    const controller = new AbortController();
    replaceReminders(notifications, reminders, controller.signal);
    return () => controller.abort();
  }, [formatTimeRange, isEnabled, notifications, orderPages, t]);
};
