import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {QueryView} from '../../components/feedback/QueryView';
import {AnnotationForm} from '../../components/records/AnnotationForm';
import {ReadingReport} from '../../components/records/ReadingReport';
import {useDraftEditor} from '../../contexts/EditorContext';
import type {Annotation} from '../../domain/records/Annotation';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import type {ReadingDraft} from '../../storage/draftRepository';
import {loadReadingAssessment} from '../../tasks/queries/loadReadingAssessment';

/** The result of `draft` with its editable tags and note. */
export function DraftReport({draft}: {draft: ReadingDraft}) {
  const navigation = useNavigation();
  const draftEditor = useDraftEditor();
  const {reading, tags, lengthSec} = draft;
  // Edits do not affect the assessment, so they do not invalidate its query.
  const [initialReading] = useState(reading);
  const assessmentQuery = useRecordQuery(
    useCallback(
      store => loadReadingAssessment(store, initialReading),
      [initialReading],
    ),
  );

  function updateAnnotation(annotation: Annotation) {
    draftEditor.updateDraft({
      ...draft,
      reading: {...reading, note: annotation.note},
      tags: annotation.tags,
    });
  }

  return (
    <QueryView query={assessmentQuery}>
      {assessment => (
        <>
          <ReadingReport
            reading={reading}
            assessment={assessment}
            onMeasureAgain={() =>
              navigation.dispatch(StackActions.replace('Measure', {lengthSec}))
            }
          />
          <AnnotationForm
            annotation={{tags, note: reading.note}}
            onChange={updateAnnotation}
          />
        </>
      )}
    </QueryView>
  );
}
