import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Photo } from '../../../../components';
import { radii, spacing, useTheme } from '../../../../theme';
import { CATEGORY_ICONS } from '../../../../utils/enums';

const PhotoPager = ({ listing, width, height }) => {
  const { t } = useTranslation('browse');
  const { colors } = useTheme();
  const [pageIndex, setPageIndex] = useState(0);
  const { category, photoUrls, title } = listing;
  const uris = photoUrls.length > 0 ? photoUrls : [null];

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {uris.map((uri, index) => (
          <Photo
            key={index}
            uri={uri}
            icon={CATEGORY_ICONS[category]}
            label={t('listing.photo', {
              title,
              number: index + 1,
              total: uris.length,
            })}
            style={[styles.photo, { width, height }]}
          />
        ))}
      </ScrollView>
      {uris.length > 1 && (
        <View style={[styles.dots, { backgroundColor: colors.surface }]}>
          {uris.map((_uri, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: colors.primary },
                index === pageIndex && styles.currentDot,
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  photo: { borderRadius: 0 },
  dots: {
    position: 'absolute',
    bottom: radii.sheet + spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    padding: 6,
    borderRadius: 9,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: 3, opacity: 0.35 },
  currentDot: { width: 16, opacity: 1 },
});

export default PhotoPager;
