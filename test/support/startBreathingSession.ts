import {createDefaultSettings} from '../../src/domain/settings/Settings';
import {BreathingSession} from '../../src/tasks/breathing/BreathingSession';
import {CuePlayer} from '../../src/tasks/breathing/CuePlayer';
import {StrapSignal} from '../../src/tasks/strap/StrapSignal';
import {createInMemoryStore} from '../fakes/createInMemoryDatabase';
import {createTestServices} from '../fakes/createTestServices';

/** Starts a session without React. Packets go to the returned `signal`. */
export async function startBreathingSession(plan) {
  const {tonePlayer, hapticFeedback} = await createTestServices();
  const signal = new StrapSignal();
  const session = new BreathingSession({
    plan,
    signal,
    store: await createInMemoryStore(),
    cuePlayer: new CuePlayer(tonePlayer, hapticFeedback),
    settings: createDefaultSettings('en'),
  });
  session.startSession();
  return {
    signal,
    controller: session.controller,
    tracker: session.swingTracker,
  };
}
