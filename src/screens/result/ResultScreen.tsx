import {StackActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {Button} from '../../components/controls/Button';
import {Dialog} from '../../components/feedback/Dialog';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {QueryView} from '../../components/feedback/QueryView';
import {Row} from '../../components/layout/Row';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {AnnotationForm} from '../../components/records/AnnotationForm';
import {ReadingReport} from '../../components/records/ReadingReport';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import type {StackScreenProps} from '../../navigation/routes';
import {loadReadingAssessment} from '../../tasks/queries/loadReadingAssessment';
import {useReadingDraft} from './useReadingDraft';

export function ResultScreen({navigation, route}: StackScreenProps<'Result'>) {
  const {t} = useLocale();
  const {reading} = route.params.draft;
  const {
    annotation,
    updateAnnotation,
    blockedExit,
    cancelExit,
    resolveDraft,
    isResolving,
    retryWrite,
  } = useReadingDraft(route.params.draft);
  const assessmentQuery = useRecordQuery(
    useCallback(store => loadReadingAssessment(store, reading), [reading]),
  );

  return (
    <ScreenLayout
      title={t('result.title')}
      backButton="close"
      footer={
        <>
          {retryWrite && (
            <ErrorNotice
              message={t('errors.saveFailed')}
              onRetry={retryWrite}
            />
          )}
          <Row isJustified>
            <Button
              label={t('result.discard')}
              variant="secondary"
              isFlexible
              onPress={navigation.goBack}
            />
            <Button
              label={t('result.save')}
              isFlexible
              isBusy={isResolving}
              onPress={() =>
                resolveDraft(
                  'save',
                  StackActions.popTo('Tabs', {screen: 'Home'}),
                )
              }
            />
          </Row>
        </>
      }>
      <QueryView query={assessmentQuery}>
        {assessment => (
          <ReadingReport
            reading={reading}
            assessment={assessment}
            onMeasureAgain={() => navigation.replace('Measure')}
          />
        )}
      </QueryView>
      {assessmentQuery.status !== 'loading' && (
        <AnnotationForm annotation={annotation} onChange={updateAnnotation} />
      )}
      {blockedExit && (
        <Dialog
          title={t('result.exitTitle')}
          message={t('result.exitMessage')}
          onDismiss={cancelExit}>
          <Button
            label={t('result.saveReading')}
            onPress={() => resolveDraft('save', blockedExit)}
          />
          <Button
            label={t('result.discardReading')}
            variant="destructive"
            onPress={() => resolveDraft('discard', blockedExit)}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={cancelExit}
          />
        </Dialog>
      )}
    </ScreenLayout>
  );
}
