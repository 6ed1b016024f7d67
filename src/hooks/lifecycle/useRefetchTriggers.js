import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { useServices } from '../../context/ServicesProvider';
import { connectivityChanged } from '../../redux/connectivitySlice';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;

/** Tracks connectivity, and refetches on reconnect and on app resume. */
export const useRefetchTriggers = () => {
  const dispatch = useDispatch();
  const { network } = useServices();
  const isOnline = useIsOnline();
  const isActive = useIsAppActive();

  useEffect(
    () =>
      network.subscribeToConnectivity(isReachable =>
        dispatch(connectivityChanged(isReachable)),
      ),
    [dispatch, network],
  );

  useEffect(() => {
    dispatch(isOnline ? onOnline() : onOffline());
  }, [dispatch, isOnline]);

  useEffect(() => {
    dispatch(isActive ? onFocus() : onFocusLost());
  }, [dispatch, isActive]);
};
