import { useEffect, useEffectEvent, useState } from 'react';
import {
  useCreatePayoutOnboardingLinkMutation,
  useSyncPayoutsMutation,
} from '../../../api';
import { useServices } from '../../../context/ServicesProvider';
import { useAppLink } from '../../../hooks/useAppLink';
import { useIsAppActive } from '../../../hooks/useIsAppActive';

/** Returning from onboarding does not prove completion, so every return syncs. */
export const usePayoutSetup = store => {
  const { linking } = useServices();
  const isAppActive = useIsAppActive();
  const [createLink] = useCreatePayoutOnboardingLinkMutation();
  const [syncPayouts, syncResult] = useSyncPayoutsMutation();
  const [error, setError] = useState(null);

  const openOnboarding = async () => {
    setError(null);
    try {
      const { url } = await createLink(store.id).unwrap();
      await linking.openUrl(url);
    } catch (onboardingError) {
      setError(onboardingError);
    }
  };

  const checkStatus = async () => {
    setError(null);
    setError((await syncPayouts(store.id)).error);
  };

  const checkStartedOnboarding = useEffectEvent(() => {
    if (store.hasPayoutAccount) {
      checkStatus();
    }
  });

  useAppLink('payout-return', checkStatus);
  useEffect(() => {
    if (isAppActive) {
      checkStartedOnboarding();
    }
  }, [isAppActive]);

  return {
    openOnboarding,
    checkStatus,
    error,
    isChecking: syncResult.isLoading,
    isIncomplete: syncResult.data?.status === 'draft',
  };
};
