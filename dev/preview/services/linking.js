const LINK_PREFIX = `${location.origin}/open/`;
const CHANNEL_NAME = 'preview:links';
const ACKNOWLEDGEMENT_TIMEOUT_MS = 1500;

const isAppLink = url => url.startsWith(LINK_PREFIX);

/**
 * On an /open/ page, hands its URL to a preview that runs in another tab, as a
 * phone hands a link to the running app. Resolves to whether one accepted it.
 */
export const forwardLinkToRunningPreview = async () => {
  if (!isAppLink(location.href)) {
    return false;
  }
  const channel = new BroadcastChannel(CHANNEL_NAME);
  const isAccepted = await new Promise(resolve => {
    channel.onmessage = ({ data }) => data.isAccepted && resolve(true);
    channel.postMessage({ url: location.href });
    setTimeout(() => resolve(false), ACKNOWLEDGEMENT_TIMEOUT_MS);
  });
  channel.close();
  return isAccepted;
};

export const createLinkingService = () => {
  const initialUrl = isAppLink(location.href) ? location.href : null;
  if (initialUrl) {
    // A reload must not open the link again.
    history.replaceState(null, '', '/');
  }

  return {
    prefix: LINK_PREFIX,
    openUrl: async url => {
      window.open(url, '_blank', 'noopener');
    },
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: onUrl => {
      const channel = new BroadcastChannel(CHANNEL_NAME);
      channel.onmessage = ({ data }) => {
        if (data.url) {
          channel.postMessage({ isAccepted: true });
          onUrl(data.url);
        }
      };
      return () => channel.close();
    },
  };
};
