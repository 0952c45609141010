import {useNavigation} from '@react-navigation/native';
import {ProgressRing, RingText} from '../../components/charts/ProgressRing';
import {Icon} from '../../components/Icon';
import {StatCard, StatRow} from '../../components/StatCard';
import {StreakCard} from '../../components/StreakCard';
import {useLocale} from '../../contexts/LocaleContext';
import {getSessionKind, type Session} from '../../domain/records/Session';
import type {LocalDate} from '../../domain/time/localDate';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {joinDetails} from '../../i18n/textFormat';
import type {HomeSummary} from '../../tasks/queries/loadHomeSummary';
import {BackupReminder} from './BackupReminder';
import {TrainingGoalCard} from './TrainingGoalCard';
import {WeekMinutesCard} from './WeekMinutesCard';

type Props = {summary: HomeSummary; latestSession: Session; today: LocalDate};

/** The Home of a user with sessions, but no reading and no paired strap. */
export function BreathingOverview({
  summary: {dailyMinutes, trainingProgress},
  latestSession,
  today,
}: Props) {
  const {t, formatDate, formatNumber, formatTime} = useLocale();
  const navigation = useNavigation();
  const openTraining = () => navigation.navigate('Tabs', {screen: 'Training'});
  const todayMinutes = dailyMinutes[dailyMinutes.length - 1].value;
  const formatStart =
    latestSession.localDate === today ? formatTime : formatDate;
  return (
    <>
      <ProgressRing fraction={todayMinutes > 0 ? 1 : 0}>
        <Icon name="weather-windy" color="accent" />
        <RingText variant="display">{formatNumber(todayMinutes)}</RingText>
        <RingText variant="label" color="textSecondary">
          {t('home.minutesToday', {count: todayMinutes})}
        </RingText>
      </ProgressRing>
      <StatRow>
        <StatCard
          icon="history"
          value={t(`sessionNames.${getSessionKind(latestSession)}`)}
          label={joinDetails(
            t('home.lastSession'),
            formatStart(parseWallClockTime(latestSession.startedAt)),
          )}
          onPress={() => navigation.navigate('Tabs', {screen: 'Breathe'})}
        />
        <StreakCard
          streakDays={trainingProgress.streakDays}
          onPress={openTraining}
        />
      </StatRow>
      <BackupReminder />
      <WeekMinutesCard dailyMinutes={dailyMinutes} />
      <TrainingGoalCard
        trainingProgress={trainingProgress}
        onPress={openTraining}
      />
    </>
  );
}
