import { bindActionCreators } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openSocket } from '../../api/socketClient';
import { useConfig } from '../../context/ServicesProvider';
import { selectInstallationId } from '../../redux/deviceSlice';
import { selectToken } from '../../redux/sessionSlice';
import { SOCKET_EVENT_ACTIONS } from '../../redux/socketEvents';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/** Holds a socket while the user is signed in, online and in the app. */
export const useLiveUpdates = () => {
  const dispatch = useDispatch();
  const { apiUrl } = useConfig();
  const token = useSelector(selectToken);
  const deviceToken = useSelector(selectInstallationId);
  const isActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isActive || !isOnline) {
      return;
    }
    return openSocket(
      { apiUrl, token, deviceToken },
      bindActionCreators(SOCKET_EVENT_ACTIONS, dispatch),
    );
  }, [apiUrl, deviceToken, dispatch, isActive, isOnline, token]);
};
