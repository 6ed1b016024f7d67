import { ACCOUNT_SCENES } from './account';
import { AUTH_SCENES } from './auth';
import { BUYER_SCENES } from './buyer';

export const SCENES_BY_GROUP = {
  auth: AUTH_SCENES,
  account: ACCOUNT_SCENES,
  buyer: BUYER_SCENES,
};
