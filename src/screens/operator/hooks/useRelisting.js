import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelistListingsMutation } from '../../../api';
import { useMutationToast } from '../../../hooks/useMutationToast';
import { endsAfterUseBy } from '../forms/windowForm';

const PRESELECTED_COUNT = 6;

/**
 * The most recent items start at their previous quantity. Older ones start at
 * zero and hidden, so that nothing unseen is published.
 */
export const useRelisting = (store, suggestions) => {
  const { t } = useTranslation('storeListings');
  const reportMutation = useMutationToast();
  const [relistListings] = useRelistListingsMutation();
  const [quantities, setQuantities] = useState({});
  const [customWindow, setCustomWindow] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { pickupStart, pickupEnd } = customWindow ?? suggestions;

  const allRows = suggestions.items
    // A paused listing is resumed, not duplicated.
    .filter(listing => listing.status !== 'paused')
    .map((listing, index) => {
      const isPastUseBy = endsAfterUseBy(listing, pickupEnd, store.timeZone);
      const initialQuantity =
        index < PRESELECTED_COUNT ? listing.quantityTotal : 0;
      const quantity = quantities[listing.id] ?? initialQuantity;
      return { listing, isPastUseBy, quantity: isPastUseBy ? 0 : quantity };
    });
  const rows = isExpanded ? allRows : allRows.slice(0, PRESELECTED_COUNT);
  const items = rows
    .filter(({ quantity }) => quantity > 0)
    .map(({ listing, quantity }) => ({ listingId: listing.id, quantity }));

  const publishItems = async () => {
    const isPublished = await reportMutation(
      relistListings({ storeId: store.id, items, pickupStart, pickupEnd }),
      t('relist.published', { count: items.length }),
    );
    if (isPublished) {
      setCustomWindow(null);
      // What was left out stays out, instead of moving up and being preselected.
      setQuantities(
        Object.fromEntries(allRows.map(({ listing }) => [listing.id, 0])),
      );
    }
  };

  return {
    rows,
    hiddenCount: allRows.length - rows.length,
    selectedCount: items.length,
    pickupWindow: { pickupStart, pickupEnd },
    setPickupWindow: setCustomWindow,
    setQuantity: (listingId, quantity) =>
      setQuantities(current => ({ ...current, [listingId]: quantity })),
    expandRows: () => setIsExpanded(true),
    publishItems,
  };
};
