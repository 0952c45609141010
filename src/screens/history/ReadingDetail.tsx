import {useCallback} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {AnnotationEditor} from '../../components/records/AnnotationEditor';
import {ReadingReport} from '../../components/records/ReadingReport';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {findTags} from '../../storage/annotationRepository';
import {findReading} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {loadReadingAssessment} from '../../tasks/queries/loadReadingAssessment';

async function loadReadingDetail(store: RecordStore, readingId: string) {
  const reading = await findReading(store, readingId);
  return (
    reading && {
      reading,
      assessment: await loadReadingAssessment(store, reading),
      annotation: {tags: await findTags(store, readingId), note: reading.note},
    }
  );
}

export function ReadingDetail({readingId}: {readingId: string}) {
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
              recordType="reading"
              recordId={readingId}
              initialAnnotation={detail.annotation}
            />
          </>
        )
      }
    </QueryView>
  );
}
