import {StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../DateTimePicker';

export function NativeDateTimePicker({
  mode,
  initialDate,
  locale,
  isDark,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DateTimePickerProps) {
  return (
    <DateTimePickerModal
      {...pickerProps}
      isVisible
      mode={mode}
      date={initialDate}
      // iOS ignores `is24Hour`, and follows the device's clock only without `locale`.
      is24Hour={uses24HourClock()}
      locale={mode === 'date' ? locale : undefined}
      pickerStyleIOS={styles.picker}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}

// Fabric gives the wheels a fixed width, which would leave them left-aligned.
const styles = StyleSheet.create({picker: {alignItems: 'center'}});
