import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useSettingsStore} from '../contexts/SettingsContext';
import {findDraft, type ReadingDraft} from '../storage/draftRepository';
import {openRecordStore, type RecordStore} from '../storage/RecordStore';
import {logError} from '../utils/logError';
import {useAsyncAction} from './useAsyncAction';

type StoredData = {store: RecordStore; draft: ReadingDraft | null};

type LaunchState =
  | {status: 'loading'}
  | {status: 'failed'; retryLaunch: () => void}
  | ({status: 'ready'} & StoredData);

/** Loads the settings, opens the database and finds an unsaved reading. */
export function useLaunchState(): LaunchState {
  const {openDatabase, fileExporter} = useServices();
  const settingsStore = useSettingsStore();
  const [storedData, setStoredData] = useState<StoredData | null>(null);

  // `runAction` ignores an effect rerun, which would migrate the database twice.
  const loadAction = useAsyncAction(async () => {
    await settingsStore.loadSettings();
    const store = await openRecordStore(await openDatabase());
    setStoredData({store, draft: await findDraft(store)});
  });
  const loadStoredData = useEffectEvent(loadAction.runAction);
  useEffect(() => {
    loadStoredData();
  }, []);

  useEffect(() => {
    // Runs at launch, not after sharing: a share target can read its file after
    // `shareFile` resolves. The next launch retries a rejected call.
    fileExporter.clearExportCache().catch(logError);
  }, [fileExporter]);

  if (loadAction.status === 'failed') {
    return {status: 'failed', retryLaunch: loadAction.retryAction};
  }
  return storedData ? {status: 'ready', ...storedData} : {status: 'loading'};
}
