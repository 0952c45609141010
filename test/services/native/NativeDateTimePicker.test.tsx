import {render} from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {NativeDateTimePicker} from '../../../src/services/native/NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

it("maps its props to the library's", () => {
  const initialDate = new Date();
  const commonProps = {
    mode: 'time',
    locale: 'de-DE',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(
    <NativeDateTimePicker
      {...commonProps}
      initialDate={initialDate}
      isDark
      confirmLabel="Fertig"
      cancelLabel="Abbrechen"
    />,
  );

  expect(DateTimePickerModal.mock.lastCall[0]).toEqual({
    ...commonProps,
    isVisible: true,
    date: initialDate,
    isDarkModeEnabled: true,
    themeVariant: 'dark',
    confirmTextIOS: 'Fertig',
    cancelTextIOS: 'Abbrechen',
  });
});
