import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { fonts, LIMITED_FONT_SCALE, radii, useTheme } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `label` completes the button names: "Increase <label>". */
const Stepper = ({
  value,
  onChange,
  min = 1,
  max = Infinity,
  label,
  disabled = false,
  style,
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const labelOptions = { label: label ?? t('controls.quantity') };

  // The screen reader's focus stays on the button, and iOS has no live regions.
  const changeValue = newValue => {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  };

  return (
    <View
      style={[
        styles.stepper,
        { backgroundColor: colors.primaryContainer },
        style,
      ]}
    >
      <IconButton
        icon="minus"
        variant="plain"
        color="primary"
        label={t('controls.decrease', labelOptions)}
        disabled={disabled || value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText
        variant="cardTitle"
        color="primary"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="plus"
        variant="plain"
        color="primary"
        label={t('controls.increase', labelOptions)}
        disabled={disabled || value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 2,
    borderRadius: radii.field,
  },
  value: { minWidth: 28, fontFamily: fonts.extraBold },
});

export default Stepper;
