import type {RecordStore} from '../storage/RecordStore';
import {createRequiredContext} from './createRequiredContext';

export const [RecordStoreProvider, useRecordStore] =
  createRequiredContext<RecordStore>('RecordStoreProvider', 'useRecordStore');
