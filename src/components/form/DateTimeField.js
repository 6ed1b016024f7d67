import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';
import { toInstant, toWallTime } from '../../utils/wallTime';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import { fieldStyles, getFieldColors } from './fieldStyles';

const MODE_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

const getPickerDate = (mode, value, timeZone) => {
  const wallTime = toWallTime(Date.now(), timeZone);
  return new Date(
    toInstant(value ? { ...wallTime, [mode]: value } : wallTime, timeZone),
  );
};

/** `value` is 'YYYY-MM-DD' in date mode and 'HH:mm' in time mode, in timeZone. */
const DateTimeField = ({
  label,
  mode,
  value,
  onChange,
  timeZone,
  minimumDate,
  placeholder,
  error,
  hint,
  disabled = false,
  style,
}) => {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const { formatDate, formatWallTime } = useFormatters();
  // Fixed while the picker is open: a new Date on each render would reset it.
  const [pickerDate, setPickerDate] = useState(null);

  const formatValue = mode === 'date' ? formatDate : formatWallTime;
  const defaultPlaceholder =
    mode === 'date' ? t('controls.chooseDate') : t('controls.chooseTime');
  const text = value ? formatValue(value) : (placeholder ?? defaultPlaceholder);

  const openPicker = () => setPickerDate(getPickerDate(mode, value, timeZone));
  const handleConfirm = date => {
    setPickerDate(null);
    onChange(toWallTime(date, timeZone)[mode]);
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${text}`}
        accessibilityHint={error || hint}
        disabled={disabled}
        onPress={openPicker}
        style={[
          fieldStyles.box,
          getFieldColors(colors, { error }),
          disabled && fieldStyles.disabled,
        ]}
      >
        <Icon name={MODE_ICONS[mode]} size={20} color="mutedText" />
        <AppText color={value ? 'text' : 'mutedText'} style={styles.value}>
          {text}
        </AppText>
      </Touchable>
      {pickerDate && (
        <DateTimePicker
          mode={mode}
          value={pickerDate}
          minimumDate={minimumDate}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm, fontSize: 16 },
});

export default DateTimeField;
