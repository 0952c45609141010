import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import type {
  Annotation,
  RecordReference,
} from '../../domain/records/Annotation';
import {useAutosavedState} from '../../hooks/useAutosavedState';
import {saveAnnotation} from '../../tasks/records/saveAnnotation';
import {ErrorNotice} from '../feedback/ErrorNotice';
import {UnsavedDataGuard} from '../feedback/ExitGuard';
import {AnnotationForm} from './AnnotationForm';

type Props = RecordReference & {initialAnnotation: Annotation};

/** Edits the tags and note of a stored record, and saves each change. */
export function AnnotationEditor({initialAnnotation, ...record}: Props) {
  const {t} = useLocale();
  const store = useRecordStore();
  const {value, updateValue, hasSaveFailed, saveCurrentValue} =
    useAutosavedState(initialAnnotation, annotation =>
      saveAnnotation(store, record, annotation),
    );
  return (
    <>
      <AnnotationForm annotation={value} onChange={updateValue} />
      {hasSaveFailed && (
        <>
          <ErrorNotice
            message={t('errors.saveFailed')}
            onRetry={saveCurrentValue}
          />
          <UnsavedDataGuard />
        </>
      )}
    </>
  );
}
