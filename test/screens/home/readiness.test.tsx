import {screen} from '@testing-library/react-native';
import {ProgressRing} from '../../../src/components/charts/ProgressRing';
import {advanceSeconds, suspendAppUntil} from '../../support/clock';
import {createDailyReadings} from '../../support/records';
import {renderApp} from '../../support/renderApp';
import {completeReading, getTab, pressButton} from '../../support/userActions';

const BASELINE = createDailyReadings([48, 50, 52, 50, 50]);
const READY_TODAY = {time: '2027-01-04T06:15', rmssdMs: 55};

it('offers to pair a strap on a fresh install', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Pair a strap'})).toBeOnTheScreen();
});

it('shows a reading as soon as it is saved', async () => {
  await renderApp({isPaired: true});
  await completeReading();
  await pressButton('Save');

  expect(screen.getByText('RMSSD · today 7:00 AM')).toBeOnTheScreen();
});

it('shows baseline progress before the first light', async () => {
  await renderApp({readings: [...createDailyReadings([50, 50]), READY_TODAY]});

  expect(screen.getByText('Building baseline (2/5)')).toBeOnTheScreen();
});

it("shows the light of today's latest reading", async () => {
  await renderApp({
    readings: [
      ...BASELINE,
      READY_TODAY,
      {time: '2027-01-04T06:45', rmssdMs: 20},
    ],
  });

  expect(screen.getByText('Rest')).toBeOnTheScreen();
});

it('ignores a poor reading for the light', async () => {
  await renderApp({
    readings: [
      ...BASELINE,
      READY_TODAY,
      {time: '2027-01-04T06:45', rmssdMs: 20, qualityGrade: 'poor'},
    ],
  });

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

it('clears the light at midnight', async () => {
  jest.setSystemTime(new Date('2027-01-04T23:59:58'));
  await renderApp({readings: [...BASELINE, READY_TODAY]});
  expect(screen.getByText('Ready')).toBeOnTheScreen();

  await advanceSeconds(3);
  expect(screen.getByText('No reading today')).toBeOnTheScreen();
});

it('clears the light on foreground the next day', async () => {
  await renderApp({readings: [...BASELINE, READY_TODAY]});
  await suspendAppUntil('2027-01-05T06:00');

  expect(screen.getByText('No reading today')).toBeOnTheScreen();
});

describe('a reading dated a year ahead', () => {
  beforeEach(() =>
    renderApp({readings: [READY_TODAY, {daysAgo: -365, rmssdMs: 99}]}),
  );

  it('is not the last reading', () => {
    expect(
      screen.getByRole('button', {name: /^RMSSD .* 55 ms$/}),
    ).toBeOnTheScreen();
  });

  it('stays in History', async () => {
    await pressButton('History');

    expect(screen.getByText('RMSSD 99 ms')).toBeOnTheScreen();
  });
});

describe('after the first reading', () => {
  beforeEach(() => renderApp({readings: [READY_TODAY]}));

  it('says how many readings remain', () => {
    expect(
      screen.getByText('Reading saved. 5 more until your first light'),
    ).toBeOnTheScreen();
  });

  it('counts it in the arc of the ring', () => {
    expect(screen.UNSAFE_getByType(ProgressRing).props.fraction).toBe(0.2);
  });
});

it("opens today's reading from the ring", async () => {
  await renderApp({readings: [...BASELINE, READY_TODAY]});
  await pressButton(/^Ready/);

  expect(screen.getByLabelText('RMSSD, 55 ms')).toBeOnTheScreen();
});

describe('the last 7 days', () => {
  beforeEach(() => renderApp({readings: [...BASELINE, READY_TODAY]}));

  it('have a value and a light per date', () => {
    expect(
      screen.getByLabelText(
        'Last 7 days, Tue · –, Wed · 48 ms, Thu · 50 ms, Fri · 52 ms, Sat · 50 ms, Sun · 50 ms, Mon · Ready · 55 ms',
      ),
    ).toBeOnTheScreen();
  });

  it('open Trends', async () => {
    await pressButton(/^Last 7 days/);

    expect(getTab('Trends')).toBeSelected();
  });
});
