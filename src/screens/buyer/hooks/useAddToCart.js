import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../../components';
import {
  cartReplaced,
  listingAdded,
  MAX_CART_LINES,
  selectCartConflict,
  selectCartStore,
} from '../../../redux/cartSlice';

/**
 * Returns a function that adds `quantity` of `listing` and opens the cart,
 * after a prompt if that replaces the cart's lines.
 */
export const useAddToCart = listing => {
  const { t } = useTranslation('browse');
  const dialog = useDialog();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cartStore = useSelector(selectCartStore);
  const conflict = useSelector(state => selectCartConflict(state, listing));

  const confirmReplacement = () =>
    dialog.confirm({
      title: t('replaceCart.title'),
      message: t(`replaceCart.${conflict}`, {
        cartStore: cartStore.name,
        store: listing.store.name,
      }),
      confirmTitle: t('replaceCart.confirm'),
      cancelTitle: t('replaceCart.cancel'),
    });

  return async quantity => {
    if (conflict === 'lineLimit') {
      await dialog.alert({
        title: t('replaceCart.fullTitle'),
        message: t('replaceCart.fullMessage', { limit: MAX_CART_LINES }),
      });
      return;
    }
    if (conflict && !(await confirmReplacement())) {
      return;
    }
    dispatch((conflict ? cartReplaced : listingAdded)({ listing, quantity }));
    navigation.navigate('Cart', undefined, { pop: true });
  };
};
