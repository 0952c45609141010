import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../DateTimePicker';

export function NativeDateTimePicker({
  initialDate,
  isDark,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DateTimePickerProps) {
  return (
    <DateTimePickerModal
      {...pickerProps}
      isVisible
      date={initialDate}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
    />
  );
}
