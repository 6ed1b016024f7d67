import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  FieldFrame,
  Icon,
  Touchable,
  useFieldError,
} from '../../../../components';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { radii, sizes, spacing, useTheme } from '../../../../theme';
import { MAX_PHOTO_COUNT } from '../../forms/listingSchema';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import PhotoSourceSheet from './PhotoSourceSheet';
import PhotoTile from './PhotoTile';

const COLUMN_COUNT = 2;

const PhotosField = () => {
  const { t } = useTranslation('storeListings');
  const { colors } = useTheme();
  const { initialValues, setFieldValue } = useFormikContext();
  const fieldError = useFieldError('photoUrls');
  const getErrorMessage = useErrorMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { photos, progressByKey, addPhotos, startUpload, removePhoto } =
    usePhotoUploads(initialValues.photoUrls);
  const uploadError = photos.find(photo => photo.error)?.error;

  useEffect(() => {
    setFieldValue(
      'photoUrls',
      photos.map(photo => photo.url),
    );
  }, [photos, setFieldValue]);

  return (
    <FieldFrame
      label={t('photos.label')}
      hint={t('photos.hint', { limit: MAX_PHOTO_COUNT })}
      error={getErrorMessage(uploadError) ?? fieldError}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            number={index + 1}
            progress={progressByKey[photo.key]}
            onRetry={() => startUpload(photo)}
            onRemove={() => removePhoto(photo)}
            style={styles.tile}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Touchable
            aria-label={t('photos.add')}
            onPress={() => setIsSheetVisible(true)}
            style={[
              styles.tile,
              styles.addTile,
              photos.length === COLUMN_COUNT && styles.addRow,
              {
                backgroundColor: colors.primaryContainer,
                borderColor: colors.fieldOutline,
              },
            ]}
          >
            <Icon name="camera-plus-outline" size={28} color="primary" />
            <AppText variant="label" color="primary" align="center">
              {t('photos.add')}
            </AppText>
          </Touchable>
        )}
      </View>
      {isSheetVisible && (
        <PhotoSourceSheet
          limit={MAX_PHOTO_COUNT - photos.length}
          onPick={addPhotos}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 112 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.field,
  },
  addRow: { flexDirection: 'row', gap: spacing.sm, minHeight: sizes.button },
});

export default PhotosField;
