import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, MenuRow, Notice } from '../../../../components';
import { useServices } from '../../../../context/ServicesProvider';

/** Stays open under the system picker, so that it can show a refusal. */
const PhotoSourceSheet = ({ limit, onPick, onClose }) => {
  const { t } = useTranslation('storeListings');
  const { permissions, photos } = useServices();
  const [status, setStatus] = useState(null);

  const pickFromSource = async source => {
    const result = await photos.pickPhotos({ source, limit });
    if (result.status === 'success') {
      onPick(result.photos.slice(0, limit));
      onClose();
    } else {
      setStatus(result.status);
    }
  };

  return (
    <BottomSheet isVisible title={t('photos.add')} onClose={onClose}>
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
        onPress={() => pickFromSource('camera')}
      />
      <MenuRow
        icon="image-multiple-outline"
        title={t('photos.library')}
        onPress={() => pickFromSource('library')}
      />
    </BottomSheet>
  );
};

export default PhotoSourceSheet;
