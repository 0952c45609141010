import {advanceSeconds} from '../support/clock';
import {
  completeReading,
  connectStrap,
  openTab,
  pressButton,
  pressControl,
  startBreathing,
  startRecording,
  startSweep,
} from '../support/userActions';

async function openPath(tabName, ...buttonNames) {
  await openTab(tabName);
  for (const name of buttonNames) {
    await pressButton(name);
    await advanceSeconds(2);
  }
}

/** Opens each screen from Home, given a paired strap and stored records. */
export const SCREEN_STATES = {
  Home: () => openPath('Home'),
  Explanations: () => openPath('Home', 'What do these numbers mean?'),
  Breathe: () => openPath('Breathe'),
  'Session player': () => connectStrap().then(startBreathing),
  'Stop confirmation': () => openPath('Breathe', 'Start', 'Close'),
  'Session summary': async () => {
    await startBreathing();
    await advanceSeconds(30);
    await pressButton('Stop');
  },
  'Sensor when connected': () => openPath('Home', 'Strap'),
  'Sensor when scanning': () => openPath('Home', 'Strap', 'Forget strap'),
  'Measure setup': () => openPath('Home', 'Measure HRV'),
  Measure: () => startRecording(),
  Result: completeReading,
  Training: () => openPath('Training'),
  'Coherence Live setup': () => openPath('Training', /^Coherence Live/),
  'Coherence Live': () => openPath('Training', /^Coherence Live/, 'Start'),
  'Resonance Finder': () => openPath('Training', /^Resonance Finder/),
  'Resonance sweep': startSweep,
  Trends: () => openPath('Trends'),
  History: async () => {
    await openPath('Home', 'History');
    await pressControl('checkbox', 'Dates');
  },
  'Tag filter': () => openPath('Home', 'History', 'Tag'),
  'Reading detail': () => openPath('Home', /^RMSSD/),
  'Session detail': () => openPath('Home', 'History', /^Box/),
  Export: () => openPath('Settings', /^Export/),
  Settings: () => openPath('Settings'),
  'Wellness notice': () => openPath('Settings', 'Wellness notice'),
  'Delete all data': () => openPath('Settings', 'Delete all data'),
};
