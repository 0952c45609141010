import {createLocalization} from '../../src/i18n/createLocalization';

it.each([
  [2.5, 0, 3],
  [22.25, 1, 22.3],
])(
  'rounds %d to %i digits as %d before Intl receives it',
  (value, digits, expected) => {
    const format = jest.fn();
    const numberFormat = jest
      .spyOn(Intl, 'NumberFormat')
      .mockReturnValue({format});
    createLocalization('en-US').formatNumber(value, digits);
    numberFormat.mockRestore();

    expect(format).toHaveBeenCalledWith(expected);
  },
);

it.each([
  ['en-US', 'h23', '20:30', /^20:30$/],
  ['en-US', 'h23', '00:30', /^00:30$/],
  ['de-DE', 'h12', '12:30', /^12:30\sPM$/],
  ['de-DE', undefined, '20:30', /^20:30$/],
])(
  'in %s with the hour cycle %s formats %s as %s',
  (locale, hourCycle, time, expected) => {
    const {formatTime} = createLocalization(locale, {hourCycle});

    expect(formatTime(new Date(`2027-01-04T${time}`))).toMatch(expected);
  },
);
