import {screen, within} from '@testing-library/react-native';
import {ProgressRing} from '../../../src/components/charts/ProgressRing';
import {renderApp} from '../../support/renderApp';
import {getTab, pressButton} from '../../support/userActions';

const OPTIONS = {
  settings: {protocolId: 'relax'},
  sessions: [
    {time: '2026-12-28T21:00', durationSec: 600},
    {time: '2026-12-29T21:00', durationSec: 300},
    {time: '2027-01-03T21:00', durationSec: 40},
    {time: '2027-01-04T06:00', durationSec: 76},
    {time: '2027-01-04T06:40', durationSec: 120, protocolId: 'relax'},
  ],
};

describe('with sessions, no reading and no strap', () => {
  beforeEach(() => renderApp(OPTIONS));

  it("shows today's minutes in the ring", () => {
    expect(
      within(screen.UNSAFE_getByType(ProgressRing)).getByText('3'),
    ).toBeOnTheScreen();
  });

  it('shows the minutes of the last 7 days', () => {
    expect(
      screen.getByLabelText(
        'Last 7 days, 9 min, Tue 5 min, Wed 0 min, Thu 0 min, Fri 0 min, Sat 0 min, Sun 1 min, Mon 3 min',
      ),
    ).toBeOnTheScreen();
  });

  it('starts the selected protocol in one tap', async () => {
    await pressButton('Relax 4-7-8 · 1 min');

    expect(screen.getByText('1:16 left')).toBeOnTheScreen();
  });

  it('opens Breathe from the last session', async () => {
    await pressButton('Last session · 6:40 AM, Relax 4-7-8');

    expect(getTab('Breathe')).toBeSelected();
  });
});

it.each([
  ['a paired strap', {isPaired: true}],
  ['a reading', {readings: [{daysAgo: 400}]}],
])('shows readiness instead with %s', async (_, options) => {
  await renderApp({...OPTIONS, ...options});

  expect(screen.getByText('No reading today')).toBeOnTheScreen();
});
