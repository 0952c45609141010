import type {StackScreenProps} from '../../navigation/routes';
import {ReadingDetailView} from './ReadingDetailView';
import {SessionDetailView} from './SessionDetailView';

export function RecordDetailScreen({route}: StackScreenProps<'RecordDetail'>) {
  const {recordType, recordId} = route.params;
  // `key`: a second `navigate` call replaces `route.params` without remounting the screen.
  return recordType === 'reading' ? (
    <ReadingDetailView key={recordId} readingId={recordId} />
  ) : (
    <SessionDetailView key={recordId} sessionId={recordId} />
  );
}
