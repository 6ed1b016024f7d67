import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  Photo,
  ProgressBar,
  Tag,
  Touchable,
} from '../../../../components';
import { LIMITED_FONT_SCALE, spacing, useTheme } from '../../../../theme';

const PhotoTile = ({ photo, number, progress, onRetry, onRemove, style }) => {
  const { t } = useTranslation('storeListings');
  const { colors } = useTheme();

  return (
    <Photo uri={photo.uri} label={t('photos.photo', { number })} style={style}>
      <View
        style={[
          styles.overlay,
          !photo.url && { backgroundColor: colors.scrim },
        ]}
      >
        {photo.url && number === 1 && (
          <Tag label={t('photos.cover')} tone="surface" />
        )}
        {!photo.url && !photo.error && (
          <View
            style={[styles.uploadStatus, { backgroundColor: colors.surface }]}
          >
            <AppText
              aria-hidden
              variant="label"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t('photos.uploadingStatus')}
            </AppText>
            <ProgressBar
              fraction={progress}
              label={t('photos.uploading', { number })}
            />
          </View>
        )}
        {photo.error && (
          <IconButton
            icon="refresh"
            variant="surface"
            color="error"
            label={t('photos.retry', { number })}
            onPress={onRetry}
          />
        )}
      </View>
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={[styles.removeIcon, { backgroundColor: colors.surface }]}>
          <Icon name="close" size={18} color="text" />
        </View>
      </Touchable>
    </Photo>
  );
};

const styles = StyleSheet.create({
  overlay: {
    flexGrow: 1,
    justifyContent: 'flex-end',

    padding: spacing.sm,
  },
  uploadStatus: {
    gap: 2,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: 10,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  removeIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: 14,
  },
});

export default PhotoTile;
