import {openBackupScreen} from '../support/backupActions';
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

async function navigateToScreen(tabName, ...buttonNames) {
  await openTab(tabName);
  for (const name of buttonNames) {
    await pressButton(name);
    await advanceSeconds(2);
  }
}

/** Opens each screen from Home, given a paired strap and stored records. */
export const SCREEN_STATES = {
  Home: () => navigateToScreen('Home'),
  Explanations: () => navigateToScreen('Home', 'What do these numbers mean?'),
  Breathe: () => navigateToScreen('Breathe'),
  'Session player': () => connectStrap().then(startBreathing),
  'Protocol guide': () => navigateToScreen('Breathe', /^How to do/),
  'Dimmed player': () => navigateToScreen('Breathe', 'Start', 'Dim screen'),
  'Stop confirmation': () => navigateToScreen('Breathe', 'Start', 'Close'),
  'Session summary': async () => {
    await startBreathing();
    await advanceSeconds(30);
    await pressButton('Stop');
  },
  'Sensor when connected': () => navigateToScreen('Home', 'Strap'),
  'Sensor when scanning': () =>
    navigateToScreen('Home', 'Strap', 'Use another strap'),
  'Measure setup': () => navigateToScreen('Home', 'Measure HRV'),
  Measure: () => startRecording(),
  Result: completeReading,
  Training: () => navigateToScreen('Training'),
  'Coherence Live setup': () => navigateToScreen('Training', /^Coherence Live/),
  'Coherence Live': () =>
    navigateToScreen('Training', /^Coherence Live/, 'Start'),
  'Resonance Finder': () => navigateToScreen('Training', /^Resonance Finder/),
  'Resonance sweep': startSweep,
  Trends: () => navigateToScreen('Trends'),
  History: async () => {
    await navigateToScreen('Home', 'History');
    await pressControl('checkbox', 'Dates');
  },
  'Tag filter': () => navigateToScreen('Home', 'History', 'Tag'),
  'Reading detail': () => navigateToScreen('Home', /^RMSSD/),
  'Session detail': () => navigateToScreen('Home', 'History', /^Box/),
  Export: () => navigateToScreen('Settings', /^Export/),
  Backup: openBackupScreen,
  Settings: () => navigateToScreen('Settings'),
  About: () => navigateToScreen('Settings', /^About/),
  'Delete all data': () => navigateToScreen('Settings', 'Delete all data'),
};
