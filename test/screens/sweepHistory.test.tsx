import {screen} from '@testing-library/react-native';
import {loadTrainingState} from '../../src/storage/trainingRepository';
import {seedResonanceResult} from '../support/records';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

let store;
beforeEach(async () => {
  ({store} = await renderApp({sessions: [{mode: 'resonance'}]}));
  await seedResonanceResult(store, 5.5, {time: '2027-01-02T07:00'});
  await seedResonanceResult(store, null, {time: '2027-01-03T07:00'});
  await pressButton('History');
});

it.each(['Best 5.5 / min', 'Poor signal', 'Sweep not finished'])(
  'has a row with "%s"',
  expectedText => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('a good sweep that a poor one followed', () => {
  beforeEach(() => pressButton(/Best 5\.5/));

  it('shows its chart', () => {
    expect(
      screen.getByRole('img', {name: /5\.5 \/ min · 20\.0 bpm · Best/}),
    ).toBeOnTheScreen();
  });

  it('stores its pace on "Use this pace"', async () => {
    await pressButton('Use this pace');

    expect((await loadTrainingState(store)).resonancePaceBpm).toBe(5.5);
  });

  it('says that deletion includes its result', async () => {
    await pressButton('Delete session');

    expect(
      screen.getByText(/^Its result, tags and note are deleted/),
    ).toBeOnTheScreen();
  });
});
