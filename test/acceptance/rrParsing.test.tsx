import {screen} from '@testing-library/react-native';
import {repeatPackets} from '../../dev/strap/packetStream';
import {listStoredReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {
  completeReading,
  pressButton,
  startRecording,
} from '../support/userActions';

const scenario = {
  createPacketStream: () =>
    repeatPackets([Uint8Array.of(0x10, 0x3c, 0x00, 0x04)]),
};

it('shows a live heart rate of 60', async () => {
  await renderApp({isPaired: true, scenario});
  await startRecording();

  expect(screen.getByText('60')).toBeOnTheScreen();
});

it('saves RR intervals of 1000 ms each', async () => {
  const {store} = await renderApp({isPaired: true, scenario});
  await completeReading();
  await pressButton('Save');

  expect(await listStoredReadings(store)).toMatchObject([
    {rrRaw: Array(60).fill(1000)},
  ]);
});
