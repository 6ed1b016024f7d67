import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectUser } from '../redux/sessionSlice';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the permission on mount, for modes whose work arrives by push. */
export const useNotificationPrompt = () => {
  const { requestPermission } = useNotificationPermission();
  const isPushEnabled = useSelector(state => selectUser(state)?.pushEnabled);

  useEffect(() => {
    if (isPushEnabled) {
      requestPermission();
    }
  }, [isPushEnabled, requestPermission]);
};
