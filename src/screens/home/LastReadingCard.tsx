import {useNavigation} from '@react-navigation/native';
import {StatCard} from '../../components/StatCard';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingSummary} from '../../domain/records/Reading';
import type {LocalDate} from '../../domain/time/localDate';
import {parseWallClockTime} from '../../domain/time/recordTime';
import {joinDetails, MISSING_VALUE} from '../../i18n/textFormat';

type Props = {reading: ReadingSummary | null; today: LocalDate};

export function LastReadingCard({reading, today}: Props) {
  const {t, formatDate, formatExclusionReason, formatMs, formatTime} =
    useLocale();
  const navigation = useNavigation();
  if (!reading) {
    return (
      <StatCard
        icon="heart-pulse"
        value={MISSING_VALUE}
        label={t('home.noReadingYet')}
      />
    );
  }
  const startedAt = parseWallClockTime(reading.startedAt);
  const startedAtText =
    reading.localDate === today
      ? t('home.todayAt', {time: formatTime(startedAt)})
      : formatDate(startedAt);
  return (
    <StatCard
      icon="heart-pulse"
      value={formatMs(reading.rmssdMs)}
      onPress={() =>
        navigation.navigate('RecordDetail', {
          recordType: 'reading',
          recordId: reading.id,
        })
      }
      label={joinDetails(
        t('home.lastReading', {time: startedAtText}),
        formatExclusionReason(reading),
      )}
    />
  );
}
