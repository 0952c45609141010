import {useCallback} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {SessionReport} from '../../components/records/SessionReport';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadSessionDetail} from '../../tasks/queries/loadSessionDetail';
import {RecordDetailLayout} from './RecordDetailLayout';

export function SessionDetailView({sessionId}: {sessionId: string}) {
  const query = useRecordQuery(
    useCallback(store => loadSessionDetail(store, sessionId), [sessionId]),
  );
  const {t} = useLocale();
  return (
    <RecordDetailLayout
      record={{recordType: 'session', recordId: sessionId}}
      deleteMessage={t('history.session.deleteMessage')}
      writeAction={{status: 'idle'}}>
      <QueryView query={query}>
        {detail => detail && <SessionReport detail={detail} />}
      </QueryView>
    </RecordDetailLayout>
  );
}
