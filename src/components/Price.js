import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters';
import { LIMITED_FONT_SCALE, spacing } from '../theme';
import AppText from './AppText';

const Price = ({
  priceCents,
  originalPriceCents,
  currency,
  isOriginalBelow = false,
  isInline = false,
  style,
}) => {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormatters();
  const originalPrice =
    originalPriceCents && formatMoney(originalPriceCents, currency);

  return (
    <View
      style={[
        styles.price,
        !isOriginalBelow && styles.reversed,
        isInline && styles.inline,
        style,
      ]}
    >
      <AppText
        variant="price"
        color="primary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {formatMoney(priceCents, currency)}
      </AppText>
      {originalPrice ? (
        <AppText
          variant="secondary"
          color="mutedText"
          aria-label={t('controls.originalPrice', { price: originalPrice })}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.original}
        >
          {originalPrice}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end' },
  reversed: { flexDirection: 'column-reverse' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  original: { textDecorationLine: 'line-through' },
});

export default Price;
