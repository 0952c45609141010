import {useCallback} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {AnnotationEditor} from '../../components/records/AnnotationEditor';
import {ReadingReport} from '../../components/records/ReadingReport';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadReadingDetail} from '../../tasks/queries/loadReadingDetail';

export function ReadingDetailView({readingId}: {readingId: string}) {
  const query = useRecordQuery(
    useCallback(store => loadReadingDetail(store, readingId), [readingId]),
  );
  return (
    <QueryView query={query}>
      {detail =>
        detail && (
          <>
            <ReadingReport
              reading={detail.reading}
              assessment={detail.assessment}
            />
            <AnnotationEditor
              record={{recordType: 'reading', recordId: readingId}}
              storedAnnotation={detail.annotation}
            />
          </>
        )
      }
    </QueryView>
  );
}
