import {useState} from 'react';
import {Button} from '../../src/components/controls/Button';
import {Dialog} from '../../src/components/feedback/Dialog';
import {
  getReminderDate,
  toReminderTime,
} from '../../src/domain/settings/reminderTime';
import {parseLocalDate, toLocalDate} from '../../src/domain/time/localDate';
import type {DateTimePickerProps} from '../../src/services/DateTimePicker';

export function BrowserDateTimePicker({
  mode,
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [text, setText] = useState(
    mode === 'date' ? toLocalDate(initialDate) : toReminderTime(initialDate),
  );
  const title = mode === 'date' ? 'Date' : 'Time';
  const confirmValue = () =>
    onConfirm(
      mode === 'date'
        ? parseLocalDate(text)
        : getReminderDate(text, toLocalDate(initialDate)),
    );
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <input
        className="date-time-input"
        type={mode}
        aria-label={title}
        max="9999-12-31"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Button
        label={confirmLabel}
        isDisabled={text === ''}
        onPress={confirmValue}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
