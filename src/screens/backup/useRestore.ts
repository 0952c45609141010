import {useState} from 'react';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useServices} from '../../contexts/ServicesContext';
import {mergeBackup, selectNewRecords} from '../../tasks/backup/mergeBackup';
import {
  readBackupFile,
  type RejectionReason,
} from '../../tasks/backup/readBackupFile';
import type {BackupContent} from '../../tasks/backup/readBackupRecords';
import {logError} from '../../utils/logError';

type RestoreState =
  | {status: 'idle' | 'picking' | 'readFailed'}
  | {status: 'reading'; fraction: number}
  | {status: 'rejected'; reason: RejectionReason}
  | {
      status: 'nothingNew' | 'ready' | 'adding' | 'addFailed' | 'added';
      content: BackupContent;
    };

export type Restore = ReturnType<typeof useRestore>;

/** The steps of a restore: pick a file, read it, and add its new records. */
export function useRestore() {
  const {databaseFiles} = useServices();
  const store = useRecordStore();
  const [state, setState] = useState<RestoreState>({status: 'idle'});

  async function readPickedFile(): Promise<RestoreState> {
    const file = await databaseFiles.pickFile();
    if (!file) {
      return {status: 'idle'};
    }
    const reportProgress = (fraction: number) =>
      setState({status: 'reading', fraction});
    reportProgress(0);
    const result = await readBackupFile(file, reportProgress);
    if (typeof result === 'string') {
      return {status: 'rejected', reason: result};
    }
    const content = await selectNewRecords(store, result);
    const recordCount = content.readings.length + content.sessions.length;
    return {status: recordCount > 0 ? 'ready' : 'nothingNew', content};
  }

  async function pickBackup(): Promise<void> {
    setState({status: 'picking'});
    try {
      setState(await readPickedFile());
    } catch (error) {
      logError(error);
      setState({status: 'readFailed'});
    }
  }

  async function addRecords(content: BackupContent): Promise<void> {
    setState({status: 'adding', content});
    try {
      await mergeBackup(store, content);
      setState({status: 'added', content});
    } catch (error) {
      logError(error);
      setState({status: 'addFailed', content});
    }
  }

  return {
    state,
    pickBackup,
    addRecords,
    resetRestore: () => setState({status: 'idle'}),
  };
}
