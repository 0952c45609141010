import {useCallback} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {SessionReport} from '../../components/records/SessionReport';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadSessionDetail} from '../../tasks/queries/loadSessionDetail';

export function SessionDetailView({sessionId}: {sessionId: string}) {
  const query = useRecordQuery(
    useCallback(store => loadSessionDetail(store, sessionId), [sessionId]),
  );
  return (
    <QueryView query={query}>
      {detail => detail && <SessionReport detail={detail} />}
    </QueryView>
  );
}
