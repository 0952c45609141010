import {useAnnotationWriter} from '../../contexts/EditorContext';
import type {
  Annotation,
  RecordReference,
} from '../../domain/records/Annotation';
import {useObservableState} from '../../hooks/useObservableState';
import {AnnotationForm} from './AnnotationForm';

type Props = {record: RecordReference; storedAnnotation: Annotation};

/** Edits the tags and note of a stored record, and saves each change. */
export function AnnotationEditor({record, storedAnnotation}: Props) {
  const writer = useAnnotationWriter();
  const {value: edits} = useObservableState(writer);
  const latestEdit = edits.find(
    edit => edit.record.recordId === record.recordId,
  );
  return (
    <AnnotationForm
      annotation={latestEdit?.annotation ?? storedAnnotation}
      onChange={annotation => writer.saveAnnotation(record, annotation)}
    />
  );
}
