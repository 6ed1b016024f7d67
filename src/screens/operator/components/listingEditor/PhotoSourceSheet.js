import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, MenuRow, Notice } from '../../../../components';
import { useServices } from '../../../../context/ServicesProvider';

/** Open while mounted. It remains after a refusal, which it explains. */
const PhotoSourceSheet = ({ limit, onPick, onClose }) => {
  const { t } = useTranslation('storeListings');
  const { permissions, photos } = useServices();
  const [status, setStatus] = useState(null);
  const [pendingSource, setPendingSource] = useState(null);

  const pickFromSource = async source => {
    const result = await photos.pickPhotos({ source, limit });
    if (result.status === 'success') {
      onPick(result.photos.slice(0, limit));
      onClose();
    } else if (result.status === 'cancelled') {
      onClose();
    } else {
      setStatus(result.status);
      setPendingSource(null);
    }
  };

  // The iOS picker reports its result while it is still closing, and a sheet
  // below it could not be dismissed then. So the sheet is dismissed first.
  const selectSource =
    Platform.OS === 'ios' ? setPendingSource : pickFromSource;

  return (
    <BottomSheet
      isVisible={!pendingSource}
      onDismiss={() => pendingSource && pickFromSource(pendingSource)}
      title={t('photos.add')}
      onClose={onClose}
    >
      {status === 'denied' && (
        <Notice
          tone="warning"
          message={t('photos.denied')}
          actionTitle={t('common:actions.openSettings')}
          onActionPress={permissions.openSettings}
        />
      )}
      {status === 'unavailable' && (
        <Notice tone="warning" message={t('photos.unavailable')} />
      )}
      <MenuRow
        icon="camera-outline"
        title={t('photos.camera')}
        onPress={() => selectSource('camera')}
      />
      <MenuRow
        icon="image-multiple-outline"
        title={t('photos.library')}
        onPress={() => selectSource('library')}
      />
    </BottomSheet>
  );
};

export default PhotoSourceSheet;
