import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../../components';
import { selectCartItemCount } from '../../../../redux/cartSlice';

const CartButton = () => {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const count = useSelector(selectCartItemCount);

  return (
    <IconButton
      icon="cart-outline"
      label={count > 0 ? t('cart.filled', { count }) : t('cart.empty')}
      badgeCount={count}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
};

export default CartButton;
