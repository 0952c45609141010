import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Button} from '../../components/controls/Button';
import {ExitGuard} from '../../components/feedback/ExitGuard';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import type {Reading} from '../../domain/records/Reading';
import {formatDuration} from '../../i18n/textFormat';
import {deleteDraft, saveDraft} from '../../storage/draftRepository';
import {logError} from '../../utils/logError';

type Props = {reading: Reading; onKeep: () => void};

export function InterruptedReadingView({reading, onKeep}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const store = useRecordStore();

  useEffect(() => {
    // Result repeats this write and reports its failure.
    saveDraft(store, {reading, tags: {}}).catch(logError);
  }, [store, reading]);

  return (
    <ScreenLayout
      title={t('measure.title')}
      backButton="close"
      footer={
        <>
          <Button label={t('measure.keepShortened')} onPress={onKeep} />
          <Button
            label={t('result.discard')}
            variant="secondary"
            onPress={navigation.goBack}
          />
        </>
      }>
      <CenteredContent>
        <StatusCard
          icon="access-point-off"
          title={t('measure.interruptedTitle')}
          message={t('measure.interruptedMessage', {
            duration: formatDuration(reading.durationSec),
          })}
        />
      </CenteredContent>
      <ExitGuard
        title={t('measure.discardTitle')}
        message={t('result.exitMessage')}
        confirmLabel={t('result.discardReading')}
        onExit={() => deleteDraft(store).catch(logError)}
      />
    </ScreenLayout>
  );
}
