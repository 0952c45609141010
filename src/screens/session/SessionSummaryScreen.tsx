import {useCallback} from 'react';
import {Button} from '../../components/controls/Button';
import {UnsavedDataDialog} from '../../components/feedback/ExitDialog';
import {QueryView} from '../../components/feedback/QueryView';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {
  AnnotationErrorNotice,
  useHasAnnotationWriteFailed,
} from '../../components/records/AnnotationError';
import {SessionReport} from '../../components/records/SessionReport';
import {useAnnotationWriter} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen, useExitGuard} from '../../hooks/useExitGuard';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import type {StackScreenProps} from '../../navigation/routes';
import {loadSessionDetail} from '../../tasks/queries/loadSessionDetail';
import {ClosingRing} from './ClosingRing';

export function SessionSummaryScreen({
  route,
}: StackScreenProps<'SessionSummary'>) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  const annotationWriter = useAnnotationWriter();
  const hasWriteFailed = useHasAnnotationWriteFailed();
  const guard = useExitGuard(hasWriteFailed ? 'confirm' : 'allow');
  const {sessionId} = route.params;
  const query = useRecordQuery(
    useCallback(store => loadSessionDetail(store, sessionId), [sessionId]),
  );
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
      <QueryView query={query}>
        {detail =>
          detail && (
            <>
              <ClosingRing detail={detail} />
              <SessionReport detail={detail} />
            </>
          )
        }
      </QueryView>
      <UnsavedDataDialog guard={guard} onExit={annotationWriter.clearEdits} />
    </ScreenLayout>
  );
}
