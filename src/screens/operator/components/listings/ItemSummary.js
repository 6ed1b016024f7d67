import { StyleSheet, View } from 'react-native';

import { AppText, Photo } from '../../../../components';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { spacing } from '../../../../theme';
import { CATEGORY_ICONS } from '../../../../utils/enums';

/**
 * A listing's thumbnail and title, with `children` below the title.
 * A photoSize of 0 omits the thumbnail, and so does large text.
 */
const ItemSummary = ({
  listing,
  subtitle,
  photoSize = 56,
  trailing,
  style,
  children,
}) => {
  const { hasLargeText } = useLayoutSize();

  return (
    <View style={[styles.row, style]}>
      {photoSize > 0 && !hasLargeText && (
        <Photo
          uri={listing.cardPhotoUrl}
          icon={CATEGORY_ICONS[listing.category]}
          style={{ width: photoSize, height: photoSize }}
        />
      )}
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {listing.title}
          </AppText>
          {trailing}
        </View>
        <AppText variant="secondary" color="mutedText">
          {subtitle}
        </AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

export default ItemSummary;
