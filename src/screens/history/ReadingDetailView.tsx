import {useCallback} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {AnnotationEditor} from '../../components/records/AnnotationEditor';
import {ReadingReport} from '../../components/records/ReadingReport';
import {ShareIntervalsButton} from '../../components/records/ShareIntervalsButton';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import type {RecordReference} from '../../domain/records/Annotation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadReadingDetail} from '../../tasks/queries/loadReadingDetail';
import {saveBaselineExclusion} from '../../tasks/records/saveBaselineExclusion';
import {RecordDetailLayout} from './RecordDetailLayout';

export function ReadingDetailView({readingId}: {readingId: string}) {
  const {t} = useLocale();
  const store = useRecordStore();
  const query = useRecordQuery(
    useCallback(() => loadReadingDetail(store, readingId), [store, readingId]),
  );
  const exclusionAction = useAsyncAction((isExcluded: boolean) =>
    saveBaselineExclusion(store, readingId, isExcluded),
  );
  const record: RecordReference = {recordType: 'reading', recordId: readingId};
  return (
    <RecordDetailLayout
      record={record}
      deleteMessage={t('history.reading.deleteMessage')}
      headerRight={
        query.status === 'loaded' &&
        query.data && <ShareIntervalsButton reading={query.data.reading} />
      }
      writeAction={exclusionAction}>
      <QueryView query={query}>
        {detail =>
          detail && (
            <ReadingReport
              reading={detail.reading}
              assessment={detail.assessment}
              onExclusionChange={exclusionAction.runAction}>
              <AnnotationEditor
                record={record}
                storedAnnotation={detail.annotation}
              />
            </ReadingReport>
          )
        }
      </QueryView>
    </RecordDetailLayout>
  );
}
