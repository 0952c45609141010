import {useCallback} from 'react';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/controls/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useLocalDate} from '../../hooks/useLocalDate';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useStrapNavigation} from '../../hooks/useStrapNavigation';
import type {TabScreenProps} from '../../navigation/routes';
import {loadTrainingProgress} from '../../tasks/queries/loadTrainingProgress';
import {TrainingOverview} from './TrainingOverview';

export function TrainingScreen({navigation}: TabScreenProps<'Training'>) {
  const {t} = useLocale();
  const today = useLocalDate();
  const openStrapScreen = useStrapNavigation();
  const query = useRecordQuery(
    useCallback(store => loadTrainingProgress(store, today), [today]),
  );
  return (
    <ScreenLayout title={t('tabs.Training')}>
      <QueryView query={query}>
        {trainingProgress => (
          <>
            <TrainingOverview trainingProgress={trainingProgress} />
            <AppText variant="label" color="textSecondary" isCentered>
              {t('training.goalHint')}
            </AppText>
            <ListRow
              icon="magnify"
              title={t('sessionNames.resonance')}
              subtitle={t('training.resonanceHint')}
              onPress={() => navigation.navigate('ResonanceFinder')}
            />
            <ListRow
              icon="sine-wave"
              title={t('sessionNames.paced')}
              subtitle={t('training.liveHint')}
              onPress={() => openStrapScreen('CoherenceLive')}
            />
            <AppText variant="label" color="textSecondary" isCentered>
              {t('training.programHint')}
            </AppText>
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
