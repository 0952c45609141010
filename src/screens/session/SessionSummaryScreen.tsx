import {Button} from '../../components/controls/Button';
import {UnsavedDataDialog} from '../../components/feedback/ExitDialog';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {
  AnnotationErrorNotice,
  useHasAnnotationWriteFailed,
} from '../../components/records/AnnotationError';
import {SessionReport} from '../../components/records/SessionReport';
import {useAnnotationWriter} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen, useExitGuard} from '../../hooks/useExitGuard';
import type {StackScreenProps} from '../../navigation/routes';

export function SessionSummaryScreen({
  route,
}: StackScreenProps<'SessionSummary'>) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  const annotationWriter = useAnnotationWriter();
  const hasWriteFailed = useHasAnnotationWriteFailed();
  const guard = useExitGuard(hasWriteFailed ? 'confirm' : 'allow');
  return (
    <ScreenLayout
      title={t('summary.title')}
      backButton="close"
      footer={
        <>
          {hasWriteFailed && <AnnotationErrorNotice />}
          <Button label={t('common.done')} onPress={closeScreen} />
        </>
      }>
      <SessionReport sessionId={route.params.sessionId} />
      <UnsavedDataDialog guard={guard} onExit={annotationWriter.clearEdits} />
    </ScreenLayout>
  );
}
