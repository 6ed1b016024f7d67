import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCheckoutOrderId } from '../redux/checkoutSlice';
import {
  pendingPathHandled,
  selectPendingPath,
  selectSignInCode,
  signInCodeHandled,
} from '../redux/linkSlice';
import {
  modeChanged,
  selectIsSignedIn,
  selectMode,
  selectRoles,
} from '../redux/sessionSlice';
import { MODE_ROUTES, getLinkTarget } from './linkTargets';

/** Opens queued links once the user is signed in and in the link's mode. */
const LinkRouter = ({ navigation, rootRouteName }) => {
  const dispatch = useDispatch();
  const path = useSelector(selectPendingPath);
  const signInCode = useSelector(selectSignInCode);
  const isSignedIn = useSelector(selectIsSignedIn);
  const mode = useSelector(selectMode);
  const roles = useSelector(selectRoles);
  const hasPendingCheckout = useSelector(selectCheckoutOrderId) !== null;

  useEffect(() => {
    if (!signInCode) {
      return;
    }
    if (rootRouteName === 'Auth') {
      navigation.navigate('Auth', {
        screen: 'EmailLinkRedeem',
        params: { code: signInCode },
        initial: false,
      });
    }
    dispatch(signInCodeHandled());
  }, [dispatch, navigation, rootRouteName, signInCode]);

  useEffect(() => {
    if (!path || !isSignedIn || rootRouteName !== MODE_ROUTES[mode]) {
      return;
    }
    const target = getLinkTarget(path, { roles, hasPendingCheckout });
    if (target?.mode && target.mode !== mode) {
      dispatch(modeChanged(target.mode));
      return;
    }
    if (target) {
      const { screen, params } = target;
      navigation.navigate(rootRouteName, {
        screen,
        params,
        initial: false,
        pop: true,
      });
    }
    dispatch(pendingPathHandled());
  }, [
    dispatch,
    hasPendingCheckout,
    isSignedIn,
    mode,
    navigation,
    path,
    roles,
    rootRouteName,
  ]);

  return null;
};

export default LinkRouter;
