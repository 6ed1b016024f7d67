import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The library's component reopens the dialog, and so resets the selection,
// whenever a callback's identity changes. This one opens it once per mode.
const DateTimePicker = props => {
  const { mode, value, minimumDate, timeZone, onConfirm, onCancel } = props;

  const confirm = useEffectEvent(date => onConfirm(date));
  const cancel = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => cancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default DateTimePicker;
