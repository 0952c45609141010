import {createDefaultSettings} from '../../src/domain/settings/Settings';
import {SettingsStore} from '../../src/storage/SettingsStore';
import {StrapConnection} from '../../src/tasks/strap/StrapConnection';
import {createKeyValueStore} from '../fakes/createTestServices';

export function createStrapConnection(source, pairedSensorId) {
  const settings = {...createDefaultSettings('en'), pairedSensorId};
  return new StrapConnection(
    source,
    new SettingsStore(createKeyValueStore(), settings),
  );
}
