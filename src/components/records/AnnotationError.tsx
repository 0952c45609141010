import {useAnnotationWriter} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useObservableStatus} from '../../hooks/useObservableState';
import {ErrorNotice} from '../feedback/ErrorNotice';
import {SaveErrorDialog} from '../feedback/SaveErrorDialog';

export function useHasAnnotationWriteFailed(): boolean {
  return useObservableStatus(useAnnotationWriter()) === 'failed';
}

/** Reports a failed write in the footer of a screen that has an `AnnotationEditor`. */
export function AnnotationErrorNotice() {
  const {t} = useLocale();
  const writer = useAnnotationWriter();
  return (
    <ErrorNotice message={t('errors.saveFailed')} onRetry={writer.retryWrite} />
  );
}

/** Reports a write that fails after its screen has closed. */
export function AnnotationErrorDialog() {
  const {t} = useLocale();
  const writer = useAnnotationWriter();
  return (
    useHasAnnotationWriteFailed() && (
      <SaveErrorDialog
        title={t('errors.annotationTitle')}
        onRetry={writer.retryWrite}
        onClose={writer.clearEdits}
      />
    )
  );
}
