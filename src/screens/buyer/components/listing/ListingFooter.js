import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Notice, Stepper } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { selectCartLines } from '../../../../redux/cartSlice';
import { spacing } from '../../../../theme';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useOpenStore } from '../../hooks/useOpenStore';

const ListingFooter = ({ listing, availability }) => {
  const { t } = useTranslation('browse');
  const { formatMoney } = useFormatters();
  const addToCart = useAddToCart(listing);
  const openStore = useOpenStore(listing.store.id);
  const cartLine = useSelector(state =>
    selectCartLines(state).find(line => line.listingId === listing.id),
  );
  const [chosenQuantity, setChosenQuantity] = useState(null);

  // A quantity set in the cart replaces the one chosen here.
  useEffect(() => setChosenQuantity(null), [cartLine?.quantity]);

  if (availability !== 'onSale') {
    return (
      <>
        <Notice tone="info" message={t(`listing.notices.${availability}`)} />
        <Button title={t('listing.seeOtherOffers')} onPress={openStore} />
      </>
    );
  }

  const quantity = Math.min(
    chosenQuantity ?? cartLine?.quantity ?? 1,
    listing.quantityLeft,
  );
  const total = formatMoney(quantity * listing.priceCents, listing.currency);

  return (
    <View style={styles.row}>
      <Stepper
        value={quantity}
        max={listing.quantityLeft}
        onChange={setChosenQuantity}
      />
      <Button
        title={
          cartLine
            ? t('listing.updateCart', { total })
            : t('listing.addToCart', { total })
        }
        onPress={() => addToCart(quantity)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

export default ListingFooter;
