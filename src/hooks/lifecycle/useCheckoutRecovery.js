import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectCheckoutOrderId } from '../../redux/checkoutSlice';
import { linkReceived } from '../../redux/linkSlice';

/** Opens the cart, which reads the result, if the app stopped during a payment. */
export const useCheckoutRecovery = () => {
  const store = useStore();

  useEffect(() => {
    if (selectCheckoutOrderId(store.getState())) {
      store.dispatch(linkReceived('payment-return'));
    }
  }, [store]);
};
