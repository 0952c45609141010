import {encodePacket} from '../../dev/strap/packetStream';
import {advanceSeconds} from '../support/clock';
import {listStoredReadings} from '../support/records';
import {renderApp} from '../support/renderApp';
import {pressButton, startRecording} from '../support/userActions';
import {readJson} from './dataSet';

it('saves a 5-minute reading from the 10-minute H10 log at its arrival times', async () => {
  const {notifications} = readJson('notifications.json').find(
    ({id}) => id === 'h10_600s',
  );
  const packets = notifications.map(({offsetMs, rrMs}) => ({
    offsetMs,
    bytes: encodePacket(60_000 / rrMs[0], rrMs),
  }));
  const recordingStartMs = notifications[0].offsetMs + 10_000;
  const expectedRrRaw = notifications
    .filter(
      ({offsetMs}) =>
        offsetMs >= recordingStartMs && offsetMs < recordingStartMs + 300_000,
    )
    .flatMap(({rrMs}) => rrMs);

  const {store} = await renderApp({
    isPaired: true,
    scenario: {createPacketStream: () => packets.values()},
  });
  await startRecording('5 min');
  await advanceSeconds(300);
  await pressButton('Save');

  expect(await listStoredReadings(store)).toMatchObject([
    {
      rrRaw: expectedRrRaw,
      durationSec: 300,
      gapIndexes: [],
      shortened: false,
      qualityGrade: 'good',
    },
  ]);
});
