import {render} from '@testing-library/react-native';
import {uses24HourClock} from 'react-native-localize';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {NativeDateTimePicker} from '../../../src/services/native/NativeDateTimePicker';

jest.mock('react-native-localize', () => ({uses24HourClock: jest.fn()}));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const INITIAL_DATE = new Date('2027-01-04T07:00');
const COMMON_PROPS = {
  mode: 'date',
  locale: 'de-DE',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

/** Returns the props that the library's component receives. */
function renderPicker(props) {
  render(
    <NativeDateTimePicker
      {...COMMON_PROPS}
      initialDate={INITIAL_DATE}
      isDark
      confirmLabel="Fertig"
      cancelLabel="Abbrechen"
      {...props}
    />,
  );
  return DateTimePickerModal.mock.lastCall[0];
}

it("maps its props to the library's", () => {
  expect(renderPicker()).toMatchObject({
    ...COMMON_PROPS,
    isVisible: true,
    date: INITIAL_DATE,
    isDarkModeEnabled: true,
    themeVariant: 'dark',
    confirmTextIOS: 'Fertig',
    cancelTextIOS: 'Abbrechen',
  });
});

it('centers the iOS wheels', () => {
  expect(renderPicker().pickerStyleIOS).toEqual({alignItems: 'center'});
});

it.each([true, false])(
  "passes the device's 24-hour setting %s to Android",
  is24Hour => {
    uses24HourClock.mockReturnValue(is24Hour);

    expect(renderPicker({mode: 'time'}).is24Hour).toBe(is24Hour);
  },
);

it("leaves the iOS time wheels in the device's locale", () => {
  expect(renderPicker({mode: 'time'}).locale).toBeUndefined();
});
