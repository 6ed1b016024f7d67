export const subscribeToConnectivity = onChange => {
  const reportState = () => onChange(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();

  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
};
