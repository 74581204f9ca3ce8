import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

// Both take `mode` ('date' or 'time'), a `value`, optional bounds, and `onPick(date)`.

function Inline({ mode, value, minimumDate, maximumDate, onPick, scheme, accent }) {
  return (
    <DateTimePicker
      testID="date-picker"
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={scheme}
      accentColor={accent}
      onValueChange={(event, date) => onPick(date)}
    />
  );
}

// Not the component, which on Android reopens its dialog whenever a callback changes.
function openDialog({ onPick, ...options }) {
  DateTimePickerAndroid.open({ ...options, onValueChange: (event, date) => onPick(date) });
}

/** Android picks in a dialog of its own. iOS gives a view, which the app puts in a sheet. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { Inline };
