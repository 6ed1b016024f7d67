import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesProvider';
import { linkReceived } from '../../redux/linkSlice';

/** Queues app links and notification taps, the launching one included. */
export const useIncomingLinks = () => {
  const dispatch = useDispatch();
  const { linking, notifications } = useServices();

  useEffect(() => {
    const receiveUrl = url => {
      if (url?.startsWith(linking.prefix)) {
        dispatch(linkReceived(url.slice(linking.prefix.length)));
      }
    };
    linking.getInitialUrl().then(receiveUrl);
    return linking.subscribeToUrls(receiveUrl);
  }, [dispatch, linking]);

  useEffect(() => {
    const receivePath = path => {
      if (path) {
        dispatch(linkReceived(path));
      }
    };
    notifications.getInitialLink().then(receivePath);
    return notifications.subscribeToPresses(receivePath);
  }, [dispatch, notifications]);
};
