import {encodePacket} from '../../../dev/strap/packetStream';
import {StrapSignal} from '../../../src/tasks/strap/StrapSignal';

let signal;
beforeEach(() => {
  signal = new StrapSignal();
  signal.handleConnect();
});

function collectRrIntervals(packets) {
  const rrIntervalsMs = [];
  signal.subscribeToRrIntervals(values => rrIntervalsMs.push(...values));
  packets.forEach(packet => signal.handlePacket(packet));
  return rrIntervalsMs;
}

it.each([0, 1, 2, 4, 9])(
  'emits all %i RR intervals of a packet in order',
  intervalCount => {
    const rrIntervalsMs = Array.from(
      {length: intervalCount},
      (_, index) => 500 + index,
    );

    expect(collectRrIntervals([encodePacket(120, rrIntervalsMs)])).toEqual(
      rrIntervalsMs,
    );
  },
);

it('keeps equal consecutive intervals', () => {
  expect(
    collectRrIntervals([encodePacket(60, [1000]), encodePacket(60, [1000])]),
  ).toEqual([1000, 1000]);
});

it('ignores a truncated packet', () => {
  expect(collectRrIntervals([Uint8Array.of(0x10)])).toEqual([]);
});

it('reports one loss 5 s after the last RR interval when the strap leaves the skin', () => {
  const startMs = performance.now();
  const lossTimesMs = [];
  signal.subscribeToLoss(() => lossTimesMs.push(performance.now() - startMs));
  signal.handlePacket(encodePacket(70, [857]));

  for (const heartRateBpm of [...Array(10).fill(0x46), ...Array(20).fill(0)]) {
    jest.advanceTimersByTime(1000);
    signal.handlePacket(Uint8Array.of(0x00, heartRateBpm));
  }
  signal.handleDisconnect();

  expect(lossTimesMs).toEqual([5000]);
});

it('publishes a heart rate of 0 as null', () => {
  signal.handlePacket(encodePacket(0, [1000]));

  expect(signal.getState().heartRateBpm).toBeNull();
});
