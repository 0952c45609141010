import {render, screen} from '@testing-library/react-native';
import {FAKE_STRAP} from '../../dev/strap/FakeStrapSource';
import {App} from '../../src/App';
import {openRecordStore} from '../../src/storage/RecordStore';
import {SETTINGS_KEY} from '../../src/storage/SettingsStore';
import {createTestServices} from '../fakes/createTestServices';
import {advanceSeconds} from './clock';
import {seedReadings, seedSessions} from './records';

const PAIRED_SETTINGS = {
  pairedSensorId: FAKE_STRAP.id,
  pairedStrapName: FAKE_STRAP.name,
};

/** Prepares the services and stored data of an install whose notice is acknowledged. */
export async function createTestInstall({
  scenario,
  radio = {},
  isPaired = false,
  settings,
  readings = [],
  sessions = [],
} = {}) {
  const services = await createTestServices(scenario);
  services.strapSource.updateRadio(radio);
  await services.keyValueStore.setItem(
    SETTINGS_KEY,
    JSON.stringify({
      noticeAcked: true,
      ...(isPaired && PAIRED_SETTINGS),
      ...settings,
    }),
  );

  const database = await services.openDatabase();
  const store = await openRecordStore(database);
  await seedReadings(store, readings);
  await seedSessions(store, sessions);
  return {services, database, store, strap: services.strapSource};
}

export async function launchApp(services, renderOptions) {
  render(<App services={services} />, renderOptions);
  await advanceSeconds(0);
}

export async function renderApp(options) {
  const install = await createTestInstall(options);
  await launchApp(install.services);
  return install;
}

/** Simulates process termination followed by a launch. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}
