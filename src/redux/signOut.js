import { api } from '../api';
import { selectInstallationId } from './deviceSlice';
import { signedOut } from './sessionSlice';

/** Ends the session, also when the device cannot be unregistered offline. */
export const signOut = () => async (dispatch, getState) => {
  const installationId = selectInstallationId(getState());
  await dispatch(api.endpoints.unregisterDevice.initiate(installationId));
  dispatch(signedOut());
};
