import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesProvider';

/** Calls `onOpen` when the running app is opened with the app link `path`. */
export const useAppLink = (path, onOpen) => {
  const { linking } = useServices();
  const handleUrl = useEffectEvent(url => {
    if (url.startsWith(linking.prefix + path)) {
      onOpen();
    }
  });

  useEffect(() => linking.subscribeToUrls(url => handleUrl(url)), [linking]);
};
