import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import IconButton from '../IconButton';
import { MAX_ZOOM, MIN_ZOOM } from './useViewport';

const ZoomButtons = ({ zoom, onZoom }) => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <IconButton
        variant="surface"
        icon="plus"
        label={t('zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <IconButton
        variant="surface"
        icon="minus"
        label={t('zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    zIndex: 2,
    borderWidth: 1,
    borderRadius: radii.iconButton,
  },
});

export default ZoomButtons;
