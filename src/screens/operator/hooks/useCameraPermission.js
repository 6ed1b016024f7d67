import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesProvider';

/** Checks whenever `isVisible` turns true, since Settings can change the status. */
export const useCameraPermission = isVisible => {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (isVisible) {
      permissions.checkPermission('camera').then(setStatus);
    }
  }, [isVisible, permissions]);

  const requestPermission = async () => {
    setStatus(await permissions.requestPermission('camera'));
    setWasRequested(true);
  };

  return {
    status,
    // Android reports a blocked permission as 'denied' on every later check.
    needsSettings:
      status === 'blocked' || (status === 'denied' && wasRequested),
    requestPermission,
    openSettings: () => permissions.openSettings(),
  };
};
