import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, InfoRow } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';

const CartPickupCard = ({ cart: { pickupWindow, store }, now }) => {
  const { t } = useTranslation('checkout');
  const { formatPickupCountdown, formatPickupWindow } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card>
      {pickupWindow && (
        <InfoRow
          icon="clock-outline"
          title={formatPickupWindow(pickupWindow, store.timeZone)}
          subtitle={formatPickupCountdown(pickupWindow, now)}
        />
      )}
      <InfoRow
        icon="storefront-outline"
        title={store.name}
        subtitle={store.address}
      />
      <Button
        title={t('cart.addMore')}
        variant="secondary"
        icon="plus"
        isCompact
        onPress={() => navigation.popTo('Store', { storeId: store.id })}
      />
    </Card>
  );
};

export default CartPickupCard;
