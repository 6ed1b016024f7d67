import axios from 'axios';
import accounts from '../../demo/accounts.json';
import places from '../../demo/places.json';
import { urls } from '../urls';

/** Signs in to the demo account for `role`; see applySessionRequest. */
export const createDemoSessionRequest = async role => {
  const { data } = await axios.post(`${urls.api}/auth/login`, {
    email: accounts.logins[role].email,
    password: accounts.password,
  });
  return { session: { ...data, mode: role }, place: places[0] };
};
