import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Tag } from '../../../../components';
import { useServices } from '../../../../context/ServicesProvider';
import { fixedColors, radii, spacing, useTheme } from '../../../../theme';

const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

const Viewfinder = ({ hasPermission, isVerifying, ...scannerProps }) => {
  const { t } = useTranslation('storeOrders');
  const { colors } = useTheme();
  const { CodeScanner } = useServices();

  return (
    <View style={[styles.viewfinder, { borderColor: colors.outline }]}>
      {hasPermission && (
        <CodeScanner style={StyleSheet.absoluteFill} {...scannerProps} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View aria-hidden style={styles.corners}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={fixedColors.white}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Tag
          tone="surface"
          icon={isVerifying ? 'timer-sand' : 'qrcode-scan'}
          label={isVerifying ? t('scanner.checking') : t('scanner.hint')}
          style={styles.hint}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: fixedColors.black,
  },
  overlay: {
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: 56,
    pointerEvents: 'none',
  },
  corners: { flex: 1, maxHeight: 240 },
  hint: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});

export default Viewfinder;
