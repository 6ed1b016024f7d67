import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimeSheet from '../components/DateTimeSheet';
import { useTheme } from '../theme';

const DateTimePicker = props => {
  const { mode, value, minimumDate, timeZone, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  // The picker displays minimumDate for an earlier value without reporting a change.
  const [selection, setSelection] = useState(
    minimumDate > value ? minimumDate : value,
  );

  return (
    <DateTimeSheet
      mode={mode}
      onDone={() => onConfirm(selection)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        timeZoneName={timeZone}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default DateTimePicker;
