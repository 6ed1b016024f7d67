import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  Photo,
  ProgressBar,
  Tag,
} from '../../../../components';
import { spacing, useTheme } from '../../../../theme';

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
          <ProgressBar
            fraction={progress}
            label={t('photos.uploading', { number })}
          />
        )}
        {photo.error && (
          <Button
            title={t('common:actions.retry')}
            aria-label={t('photos.retry', { number })}
            variant="danger"
            icon="refresh"
            isCompact
            onPress={onRetry}
          />
        )}
      </View>
      <IconButton
        icon="close"
        variant="surface"
        label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Photo>
  );
};

const styles = StyleSheet.create({
  overlay: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

export default PhotoTile;
