import { useState } from 'react';
import DateTimeSheet from '../../../src/components/DateTimeSheet';
import { fonts, radii, useTheme } from '../../../src/theme';
import { toInstant, toWallTime } from '../../../src/utils/wallTime';

const DateTimePicker = props => {
  const { mode, value, minimumDate, timeZone, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const [wallTime, setWallTime] = useState(() => toWallTime(value, timeZone));

  const isDateMode = mode === 'date';
  const minimum =
    isDateMode && minimumDate ? toWallTime(minimumDate, timeZone).date : '';
  const inputStyle = {
    alignSelf: 'center',
    margin: '12px 0',
    padding: '16px 20px',
    border: 0,
    borderRadius: radii.card,
    background: colors.primaryContainer,
    color: colors.primary,
    outlineColor: colors.primary,
    colorScheme: isDark ? 'dark' : 'light',
    font: `32px ${fonts.bold}`,
  };

  return (
    <DateTimeSheet
      mode={mode}
      isValid={wallTime[mode] !== '' && wallTime[mode] >= minimum}
      onDone={() => onConfirm(new Date(toInstant(wallTime, timeZone)))}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={isDateMode ? 'Date' : 'Time'}
        required
        min={minimum}
        max={isDateMode ? '9999-12-31' : ''}
        value={wallTime[mode]}
        onChange={({ target }) =>
          setWallTime({ ...wallTime, [mode]: target.value })
        }
        style={inputStyle}
      />
    </DateTimeSheet>
  );
};

export default DateTimePicker;
