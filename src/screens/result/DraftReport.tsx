import {StackActions, useNavigation} from '@react-navigation/native';
import {AnnotationForm} from '../../components/records/AnnotationForm';
import {ReadingReport} from '../../components/records/ReadingReport';
import {useDraftEditor} from '../../contexts/EditorContext';
import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import type {ReadingDraft} from '../../storage/draftRepository';

type Props = {draft: ReadingDraft; assessment: ReadingAssessment};

/** The result of `draft` with its editable fields. */
export function DraftReport({draft, assessment}: Props) {
  const navigation = useNavigation();
  const draftEditor = useDraftEditor();
  const {reading, tags, lengthSec} = draft;
  return (
    <ReadingReport
      reading={reading}
      assessment={assessment}
      onMeasureAgain={() =>
        navigation.dispatch(StackActions.replace('Measure', {lengthSec}))
      }
      onExclusionChange={isExcludedFromBaseline =>
        draftEditor.updateDraft({isExcludedFromBaseline})
      }>
      <AnnotationForm
        annotation={{tags, note: reading.note}}
        onChange={annotation => draftEditor.updateDraft(annotation)}
      />
    </ReadingReport>
  );
}
