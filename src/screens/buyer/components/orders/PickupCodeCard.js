import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText, Card } from '../../../../components';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFormatters } from '../../../../hooks/useFormatters';
import {
  fixedColors,
  fonts,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';

const QR_CODE_SIZE = 147;
// Scanners need a light margin of four of the code's 21 modules.
const QUIET_ZONE_SIZE = (QR_CODE_SIZE / 21) * 4;

const PickupCodeCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const { colors, isDark } = useTheme();
  const { formatPickupCountdown } = useFormatters();
  const now = useCurrentTime();
  const characters = [...order.pickupCode];

  return (
    <Card style={styles.card}>
      <AppText color="mutedText" align="center">
        {t('code.instruction')}
      </AppText>
      <View
        accessible
        role="img"
        // With spaces alone, a screen reader can read "7 M" as a quantity.
        aria-label={t('code.label', { characters: characters.join(', ') })}
        style={styles.tiles}
      >
        {characters.map((character, index) => (
          <View
            key={index}
            style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
          >
            <AppText
              color="primary"
              maxFontSizeMultiplier={1.2}
              style={styles.character}
            >
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('code.qrLabel')}
        style={[styles.qrCode, !isDark && styles.qrCodeOnWhite]}
      >
        <QRCode
          value={order.pickupCode}
          size={QR_CODE_SIZE}
          color={fixedColors.black}
          backgroundColor={fixedColors.white}
        />
      </View>
      <AppText variant="secondary" color="mutedText" align="center">
        {t('detail.number', { number: order.number })} ·{' '}
        {formatPickupCountdown(order, now)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  tiles: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 44,
    minHeight: 54,
    borderRadius: radii.iconButton,
  },
  character: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38 },
  qrCode: {
    padding: QUIET_ZONE_SIZE,
    borderRadius: radii.field,
    backgroundColor: fixedColors.white,
  },
  // The card's gaps are white too, so they count towards the quiet zone.
  qrCodeOnWhite: { marginVertical: -spacing.md },
});

export default PickupCodeCard;
