import {screen} from '@testing-library/react-native';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

// The band is 52.4–57.4 ms, and mean + 2 SD is 65.8 ms.
const BASELINE = createDailyReadings([50, 50, 55, 60, 60]).map(options => ({
  ...options,
  hrMean: 58,
}));

const CAUTIOUS_ADVICE = 'Start gently today, and go by how you feel.';

const openHome = fields =>
  renderApp({readings: [...BASELINE, {hrMean: 58, ...fields}]});

async function openReading(fields) {
  await openHome(fields);
  await pressButton(/^RMSSD/);
}

describe.each([
  ['Home', openHome],
  ['a reading', openReading],
])('%s', (_, openScreen) => {
  it.each([
    [{rmssdMs: 65, hrMean: 63}, 'A good day for your planned workout'],
    [{rmssdMs: 50}, 'Keep today’s workout light, and go by how you feel.'],
    [{rmssdMs: 30}, 'Take a rest day, or keep to a gentle walk.'],
    [{rmssdMs: 55, hrMean: 66}, 'Heart rate 66 bpm, usually 58'],
    [{rmssdMs: 55, hrMean: 66}, CAUTIOUS_ADVICE],
    [{rmssdMs: 66}, 'Unusually high for you'],
    [{rmssdMs: 66}, CAUTIOUS_ADVICE],
  ])('for %j says "%s"', async (fields, expectedText) => {
    await openScreen(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives no advice for a poor reading', async () => {
    await openScreen({rmssdMs: 55, hrMean: 80, qualityGrade: 'poor'});

    expect(screen.queryByText(/workout|gently|usually/)).toBeNull();
  });

  it('explains how often the light is not green', async () => {
    await openScreen({});
    await pressButton('What do these numbers mean?');

    expect(screen.getByText(/three days in ten/)).toBeOnTheScreen();
  });
});

it.each(['52.0', 'Your baseline 52.4–57.4 ms'])(
  'shows "%s" when whole numbers would contradict "below"',
  async expectedText => {
    await openReading({rmssdMs: 52});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows a value below the band when one decimal still ties', async () => {
  await openReading({rmssdMs: 52.36});

  expect(screen.getByText('52.3')).toBeOnTheScreen();
});
