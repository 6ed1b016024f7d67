import { ACCOUNT_SCENES } from './account';
import { AUTH_SCENES } from './auth';
import { BUYER_SCENES } from './buyer';
import { OPERATOR_SCENES } from './operator';
import { SUPPORT_SCENES } from './support';

export const SCENES_BY_GROUP = {
  auth: AUTH_SCENES,
  account: ACCOUNT_SCENES,
  buyer: BUYER_SCENES,
  operator: OPERATOR_SCENES,
  support: SUPPORT_SCENES,
};
