import {act, screen} from '@testing-library/react-native';
import {advanceSeconds} from '../support/clock';
import {listStoredReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {pressButton, startRecording} from '../support/userActions';

async function disconnectAfter70Seconds() {
  const app = await renderApp({isPaired: true});
  await startRecording('2 min');
  await advanceSeconds(70);
  act(() => app.strap.updateRadio({isInRange: false}));
  return app;
}

it('offers to keep the reading after 10 s of retrying', async () => {
  await disconnectAfter70Seconds();

  await advanceSeconds(9.5);
  expect(screen.queryByText('Keep as shortened')).toBeNull();
  await advanceSeconds(0.5);
  expect(screen.getByText('Keep as shortened')).toBeOnTheScreen();
});

it('saves the kept reading as shortened', async () => {
  const {store} = await disconnectAfter70Seconds();
  await advanceSeconds(10);
  await pressButton('Keep as shortened');
  await pressButton('Save');

  expect(await listStoredReadings(store)).toMatchObject([
    {shortened: true, durationSec: 70},
  ]);
});
