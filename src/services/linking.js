import { Linking } from 'react-native';

// AndroidManifest.xml and Info.plist register the same scheme.
export const prefix = 'lastloaf://';

export const openUrl = url => Linking.openURL(url);

export const getInitialUrl = () => Linking.getInitialURL();

export const subscribeToUrls = onUrl => {
  const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
};
