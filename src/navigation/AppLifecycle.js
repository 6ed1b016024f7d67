import { useSelector } from 'react-redux';

import { useGetMeQuery } from '../api';
import { useCheckoutRecovery } from '../hooks/lifecycle/useCheckoutRecovery';
import { useDevicePlace } from '../hooks/lifecycle/useDevicePlace';
import { useDeviceRegistration } from '../hooks/lifecycle/useDeviceRegistration';
import { useDialogCleanup } from '../hooks/lifecycle/useDialogCleanup';
import { useIncomingLinks } from '../hooks/lifecycle/useIncomingLinks';
import { useLanguageSync } from '../hooks/lifecycle/useLanguageSync';
import { useLiveUpdates } from '../hooks/lifecycle/useLiveUpdates';
import { usePickupReminders } from '../hooks/lifecycle/usePickupReminders';
import { useRefetchTriggers } from '../hooks/lifecycle/useRefetchTriggers';
import { selectIsSignedIn } from '../redux/sessionSlice';

/** Runs the app-wide effects in a leaf, so that they re-render no screen. */
const AppLifecycle = () => {
  const isSignedIn = useSelector(selectIsSignedIn);

  useRefetchTriggers();
  // Each response updates the session's user and refreshes a stale token.
  useGetMeQuery(undefined, { skip: !isSignedIn });
  useLanguageSync();
  useDevicePlace();
  useDeviceRegistration();
  useLiveUpdates();
  useCheckoutRecovery();
  useIncomingLinks();
  usePickupReminders();
  useDialogCleanup();

  return null;
};

export default AppLifecycle;
