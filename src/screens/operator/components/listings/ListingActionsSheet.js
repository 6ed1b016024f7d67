import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useDeleteListingMutation,
  useUpdateListingMutation,
} from '../../../../api';
import {
  AppText,
  BottomSheet,
  MenuRow,
  useDialog,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useMutationToast } from '../../../../hooks/useMutationToast';

const ListingActionsSheet = ({ listing, store, onClose }) => {
  const { t } = useTranslation('storeListings');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { formatPickupWindow } = useFormatters();
  const reportMutation = useMutationToast();
  const [updateListing] = useUpdateListingMutation();
  const [deleteListing] = useDeleteListingMutation();
  const { id: listingId, title, status } = listing;

  const changeStatus = (nextStatus, successMessage) =>
    reportMutation(
      updateListing({ listingId, status: nextStatus }),
      successMessage,
    );

  const confirmDeletion = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('actions.deleteTitle', { title }),
      message: t('actions.deleteMessage'),
      confirmTitle: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportMutation(deleteListing(listingId), t('actions.deleted'));
    }
  };

  const actions = [
    status !== 'expired' && {
      icon: 'pencil-outline',
      title: t('common:actions.edit'),
      run: () => navigation.navigate('ListingEditor', { listingId }),
    },
    status === 'active' && {
      icon: 'pause',
      title: t('actions.pause'),
      subtitle: t('actions.pauseHint'),
      run: () => changeStatus('paused', t('actions.paused', { title })),
    },
    status === 'paused' && {
      icon: 'play-outline',
      title: t('actions.resume'),
      run: () => changeStatus('active', t('editor.saved.active', { title })),
    },
    {
      icon: 'content-copy',
      title: t('actions.copy'),
      run: () =>
        navigation.navigate('ListingEditor', { listingId, isCopy: true }),
    },
    store.status === 'active' && {
      icon: 'calendar-sync-outline',
      title: t('actions.schedule'),
      run: () => navigation.navigate('ScheduleEditor', { listingId }),
    },
    {
      icon: 'trash-can-outline',
      title: t('common:actions.delete'),
      isDestructive: true,
      run: confirmDeletion,
    },
  ].filter(Boolean);

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <AppText color="mutedText">
        {formatPickupWindow(listing, store.timeZone)}
      </AppText>
      {actions.map(({ run, ...rowProps }) => (
        <MenuRow
          key={rowProps.icon}
          trailingIcon={null}
          onPress={() => {
            onClose();
            run();
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
};

export default ListingActionsSheet;
