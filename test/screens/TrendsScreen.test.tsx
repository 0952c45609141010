import {screen} from '@testing-library/react-native';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {openTab, pressControl} from '../support/userActions';

async function openTrends(readings) {
  await renderApp({readings});
  await openTab('Trends');
}

it('needs 3 readings', async () => {
  await openTrends(createDailyReadings([40, 50]));

  expect(screen.getByText('Need 3 readings for trends')).toBeOnTheScreen();
});

it('shows a dash for each average of three poor readings', async () => {
  await openTrends([1, 2, 3].map(daysAgo => ({daysAgo, qualityGrade: 'poor'})));

  expect(screen.getAllByText('–')).toHaveLength(6);
});

it.each([
  ['1 year', 'RMSSD: from 10 ms to 50 ms'],
  ['7 days', 'RMSSD: from 40 ms to 60 ms'],
  ['30 days', 'RMSSD: from 20 ms to 60 ms'],
])('charts %s', async (period, name) => {
  await openTrends([
    {daysAgo: 300, rmssdMs: 10},
    {daysAgo: 20, rmssdMs: 20},
    ...createDailyReadings([40, 60]),
  ]);
  await pressControl('radio', period);

  expect(screen.getByRole('img', {name})).toBeOnTheScreen();
});

it('charts the mean heart rate as resting heart rate', async () => {
  await openTrends([61, 62, 63].map((hrMean, daysAgo) => ({daysAgo, hrMean})));

  expect(
    screen.getByRole('img', {
      name: 'Resting heart rate: from 61 bpm to 63 bpm',
    }),
  ).toBeOnTheScreen();
});

describe('readiness', () => {
  it.each([
    [60, 'Ready'],
    [50, 'Take it easy'],
    [20, 'Rest'],
  ])('averages one light at %i ms as "%s"', async (rmssdMs, expectedLabel) => {
    await openTrends(createDailyReadings([50, 50, 55, 60, 60, rmssdMs]));

    expect(screen.getAllByText(expectedLabel)).toHaveLength(2);
  });

  describe('of two dates with a light', () => {
    beforeEach(() =>
      openTrends(createDailyReadings([50, 50, 55, 60, 60, 60, 20])),
    );

    it('is a calendar', () => {
      expect(
        screen.getByLabelText('Readiness, Jan 2 Ready, Jan 3 Rest'),
      ).toBeOnTheScreen();
    });

    it('has no calendar for a year', async () => {
      await pressControl('radio', '1 year');

      expect(screen.queryByLabelText(/^Readiness, /)).toBeNull();
    });

    it('has counts for a year', async () => {
      await pressControl('radio', '1 year');

      expect(screen.getByText('Rest 1')).toBeOnTheScreen();
    });
  });
});

describe('time of day', () => {
  it('lists only the groups with readings, and no best one on a displayed tie', async () => {
    await openTrends([
      ...createDailyReadings([50, 50]),
      {time: '2027-01-01T18:00', rmssdMs: 50.4},
    ]);

    expect(
      screen
        .getAllByText(/^(Morning|Afternoon|Evening|Night)/)
        .map(({props}) => props.children),
    ).toEqual(['Morning', 'Evening']);
  });
});

describe('tag impact', () => {
  beforeEach(() =>
    openTrends([
      ...Array(3).fill({rmssdMs: 40, tags: {alcohol: 'yes'}}),
      ...Array(2).fill({rmssdMs: 70, tags: {stress: '1'}}),
      {rmssdMs: 40},
    ]),
  );

  it('names the largest difference among values with 3 readings', () => {
    expect(
      screen.getByText('Largest difference: 10 ms lower with “Alcohol: Yes”.'),
    ).toBeOnTheScreen();
  });

  it('draws −10 ms as half a bar to the left when the largest is +20 ms', () => {
    expect(screen.getAllByTestId('diverging-bar')[0]).toHaveStyle({
      left: 16,
      width: 16,
    });
  });
});

describe('empty states', () => {
  it('says on three cards that a period has no readings', async () => {
    await openTrends([8, 9, 10, 11, 12, 13].map(daysAgo => ({daysAgo})));

    expect(screen.getAllByText('No readings in this period')).toHaveLength(3);
  });

  it('asks for a baseline only when readings lack one', async () => {
    await openTrends(createDailyReadings([50, 50, 50]));

    expect(
      screen.getByText(/^Readiness needs 5 earlier readings/),
    ).toBeOnTheScreen();
  });

  it('says that the tagged readings are poor', async () => {
    await openTrends(Array(3).fill({qualityGrade: 'poor', tags: {sleep: '3'}}));

    expect(
      screen.getByText(/^Your tagged readings are all poor/),
    ).toBeOnTheScreen();
  });
});
