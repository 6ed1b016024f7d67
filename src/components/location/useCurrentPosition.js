import { useState } from 'react';
import { useServices } from '../../context/ServicesProvider';

/** `failure` is null, 'denied', 'blocked', 'timeout' or 'unavailable'. */
export const useCurrentPosition = () => {
  const { location, permissions } = useServices();
  const [failure, setFailure] = useState(null);

  /** Requests the permission, then resolves the point, or null on failure. */
  const requestPosition = async () => {
    setFailure(null);
    const permission = await permissions.requestPermission('location');
    const { status, point } =
      permission === 'granted'
        ? await location.getCurrentPosition()
        : { status: permission };
    if (status === 'success') {
      return point;
    }
    setFailure(status);
    return null;
  };

  return { requestPosition, failure };
};
