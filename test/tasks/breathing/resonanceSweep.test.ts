import {createRandom} from '../../../dev/createRandom';
import {encodePacket} from '../../../dev/strap/packetStream';
import {STRAP_SCENARIOS} from '../../../dev/strap/strapScenarios';
import {
  evaluateSweep,
  RESONANCE_PLAN,
} from '../../../src/domain/training/resonance';
import {startBreathingSession} from '../../support/startBreathingSession';

/** Delivers the scenario's byte packets in order, each up to `getLatencyMs()` late. */
async function runSweep(getLatencyMs, replacePacket = () => null) {
  const {controller, signal, tracker} =
    await startBreathingSession(RESONANCE_PLAN);

  const startMs = performance.now();
  const stream = STRAP_SCENARIOS.resonance.createPacketStream();
  while (controller.getState().status === 'running') {
    const {offsetMs, bytes} = stream.next().value;
    jest.advanceTimersByTime(
      Math.max(startMs + offsetMs + getLatencyMs() - performance.now(), 0),
    );
    signal.handlePacket(replacePacket(offsetMs / 1000) ?? bytes);
  }
  return evaluateSweep(tracker.analyzeCycles());
}

it('measures a peak swing of about 20 bpm', async () => {
  const {blocks} = await runSweep(() => 0);

  expect(blocks.map(({meanSwingBpm}) => Math.round(meanSwingBpm))).toEqual([
    12, 16, 20, 16, 12,
  ]);
});

it.each([0, 1000, 2000, 3000, 4000])(
  'selects 5.5 when RR intervals arrive %i ms late',
  async latencyMs => {
    expect((await runSweep(() => latencyMs)).bestPaceBpm).toBe(5.5);
  },
);

it('selects 5.5 when the latency varies between 0 and 4 s', async () => {
  const getRandom = createRandom(11);

  expect(
    (await runSweep(() => Math.round(4000 * getRandom()))).bestPaceBpm,
  ).toBe(5.5);
});

it.each([
  ['has no RR values in every other 3 s', second => second % 6 < 3, []],
  ['has an artefact every 7 s', second => second % 7 === 0, [400]],
])('flags block 3 when it %s', async (_, isAffected, rrIntervalsMs) => {
  const {blocks} = await runSweep(
    () => 0,
    second =>
      second > 243 && second <= 363 && isAffected(second)
        ? encodePacket(70, rrIntervalsMs)
        : null,
  );

  expect(blocks.filter(block => block.isFlagged)).toMatchObject([
    {paceBpm: 5.5, isInterrupted: false},
  ]);
});
