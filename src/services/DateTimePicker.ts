export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** The initial value. The picker is open for as long as it is mounted. */
  initialDate: Date;
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};
