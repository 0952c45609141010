import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {RequiredStrapCard} from '../../components/strap/RequiredStrapCard';
import {useLocale} from '../../contexts/LocaleContext';
import {RESONANCE_PACES_BPM} from '../../domain/training/resonance';
import {DEFAULT_PACE_BPM} from '../../domain/training/trainingProgram';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrap, useStrapLease} from '../../hooks/useStrap';
import type {StackScreenProps} from '../../navigation/routes';
import {loadTrainingState} from '../../storage/trainingRepository';
import {CoherenceLivePlayer} from './CoherenceLivePlayer';

export function CoherenceLiveScreen({
  navigation,
}: StackScreenProps<'CoherenceLive'>) {
  const {t, formatNumber} = useLocale();
  const strapStatus = useStrap().status;
  const trainingQuery = useRecordQuery(loadTrainingState);
  const [selectedPaceBpm, setSelectedPaceBpm] = useState<number | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  useStrapLease();

  const resonancePaceBpm =
    trainingQuery.status === 'loaded'
      ? trainingQuery.data.resonancePaceBpm
      : null;
  const paceBpm = selectedPaceBpm ?? resonancePaceBpm ?? DEFAULT_PACE_BPM;
  if (isStarted) {
    return (
      <CoherenceLivePlayer
        paceBpm={paceBpm}
        onSaved={sessionId => navigation.replace('SessionSummary', {sessionId})}
      />
    );
  }
  return (
    <ScreenLayout
      title={t('sessionNames.paced')}
      backButton="back"
      footer={
        <Button
          label={t('common.start')}
          icon="play"
          isDisabled={strapStatus !== 'receiving'}
          onPress={() => setIsStarted(true)}
        />
      }>
      <RequiredStrapCard routeName="CoherenceLive" />
      <Card title={t('coherenceLive.pace')}>
        <SegmentedControl
          label={t('coherenceLive.pace')}
          values={RESONANCE_PACES_BPM}
          selectedValue={paceBpm}
          formatValue={value => formatNumber(value, 1)}
          onSelect={setSelectedPaceBpm}
        />
        <AppText variant="label" color="textSecondary">
          {t('coherenceLive.hint')}
        </AppText>
      </Card>
    </ScreenLayout>
  );
}
