import {screen} from '@testing-library/react-native';
import {seedSessions} from '../../support/records';
import {relaunchApp, renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/userActions';

const queryReminder = () => screen.queryByText('Back up your new records');

it('is absent with 49 records', async () => {
  await renderApp({sessions: Array(49).fill({})});

  expect(queryReminder()).toBeNull();
});

describe('with 50 records', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({readings: [{}], sessions: Array(49).fill({})});
  });

  it('is removed by a backup', async () => {
    await pressButton('Back up your new records');
    await pressButton('Back up');
    await pressButton('Back');

    expect(queryReminder()).toBeNull();
  });

  it.each([
    [49, false],
    [50, true],
  ])(
    '%i records after a dismissal is shown: %s',
    async (recordCount, expected) => {
      await pressButton('Dismiss');
      await seedSessions(app.store, Array(recordCount).fill({}));
      await relaunchApp(app.services);

      expect(queryReminder() !== null).toBe(expected);
    },
  );
});
