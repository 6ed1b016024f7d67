import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  useRegisterDeviceMutation,
  useUnregisterDeviceMutation,
} from '../../api';
import { useServices } from '../../context/ServicesProvider';
import {
  notificationPermissionChanged,
  selectInstallationId,
  selectNotificationPermission,
} from '../../redux/deviceSlice';
import { selectUser } from '../../redux/sessionSlice';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Keeps the device registered exactly while it can show a push. */
export const useDeviceRegistration = () => {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const [registerDevice] = useRegisterDeviceMutation();
  const [unregisterDevice] = useUnregisterDeviceMutation();
  const installationId = useSelector(selectInstallationId);
  const permission = useSelector(selectNotificationPermission);
  const user = useSelector(selectUser);
  const isActive = useIsAppActive();
  const isOnline = useIsOnline();

  const canSync = user !== null && permission !== null && isOnline;
  const canShowPush = permission === 'granted' && user?.pushEnabled;

  // The permission can change in the system settings while the app is hidden.
  useEffect(() => {
    if (isActive) {
      permissions
        .checkPermission('notifications')
        .then(status => dispatch(notificationPermissionChanged(status)));
    }
  }, [dispatch, isActive, permissions]);

  useEffect(() => {
    if (canSync) {
      const updateRegistration = canShowPush
        ? registerDevice
        : unregisterDevice;
      updateRegistration(installationId);
    }
  }, [canShowPush, canSync, installationId, registerDevice, unregisterDevice]);
};
