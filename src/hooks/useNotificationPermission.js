import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../context/ServicesProvider';
import {
  notificationPermissionChanged,
  selectNotificationPermission,
} from '../redux/deviceSlice';

export const useNotificationPermission = () => {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const status = useSelector(selectNotificationPermission);

  /** Shows the system prompt if it can be shown, and resolves the status. */
  const requestPermission = useCallback(async () => {
    const currentStatus = await permissions.checkPermission('notifications');
    const newStatus =
      currentStatus === 'denied'
        ? await permissions.requestPermission('notifications')
        : currentStatus;
    dispatch(notificationPermissionChanged(newStatus));
    return newStatus;
  }, [dispatch, permissions]);

  return { status, requestPermission };
};
