import {useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useSettingsStore} from '../contexts/SettingsContext';
import {findDraft, type ReadingDraft} from '../storage/draftRepository';
import {openRecordStore, type RecordStore} from '../storage/RecordStore';
import {logError} from '../utils/logError';

type LaunchState =
  | {status: 'loading'}
  | {status: 'failed'; retryLaunch: () => void}
  | {status: 'ready'; store: RecordStore; draft: ReadingDraft | null};

/** Loads the settings, opens the database and finds an unsaved reading. */
export function useLaunchState(): LaunchState {
  const {openDatabase, fileExporter} = useServices();
  const settingsStore = useSettingsStore();
  const [state, setState] = useState<LaunchState>({status: 'loading'});

  useEffect(() => {
    async function loadStoredData() {
      setState({status: 'loading'});
      try {
        await settingsStore.loadSettings();
        const store = await openRecordStore(await openDatabase());
        setState({status: 'ready', store, draft: await findDraft(store)});
      } catch (error) {
        logError(error);
        setState({status: 'failed', retryLaunch: loadStoredData});
      }
    }
    loadStoredData();
  }, [openDatabase, settingsStore]);

  useEffect(() => {
    // Runs at launch, not after sharing: a share target can read its file after
    // `shareFile` resolves. The next launch retries a rejected call.
    fileExporter.clearExportCache().catch(logError);
  }, [fileExporter]);

  return state;
}
