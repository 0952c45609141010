import {useNavigation} from '@react-navigation/native';
import {WeekCell, WeekRow, WeekText} from '../../components/charts/WeekRow';
import {DayMarker} from '../../components/readiness/DayMarker';
import {useLocale} from '../../contexts/LocaleContext';
import {parseLocalDate} from '../../domain/time/localDate';
import type {DailyReading} from '../../domain/trends/listDailyReadings';
import {joinDetails, MISSING_VALUE} from '../../i18n/textFormat';
import {LinkCard} from './LinkCard';

export function WeekReadinessCard({
  dailyReadings,
}: {
  dailyReadings: DailyReading[];
}) {
  const {t, formatMs, formatNumber, formatWeekday} = useLocale();
  const navigation = useNavigation();
  const dayDescriptions = dailyReadings.map(({localDate, reading}) =>
    joinDetails(
      formatWeekday(parseLocalDate(localDate)),
      reading &&
        reading.readiness !== 'none' &&
        t(`readiness.${reading.readiness}.word`),
      formatMs(reading?.rmssdMs ?? null),
    ),
  );
  return (
    <LinkCard
      title={t('home.lastWeek')}
      summary={dayDescriptions.join(', ')}
      onPress={() => navigation.navigate('Tabs', {screen: 'Trends'})}>
      <WeekRow>
        {dailyReadings.map(({localDate, reading}, index) => {
          const isToday = index === dailyReadings.length - 1;
          return (
            <WeekCell key={localDate} isHighlighted={isToday}>
              <WeekText>{formatWeekday(parseLocalDate(localDate))}</WeekText>
              <DayMarker reading={reading} />
              <WeekText isEmphasized={isToday}>
                {reading ? formatNumber(reading.rmssdMs) : MISSING_VALUE}
              </WeekText>
            </WeekCell>
          );
        })}
      </WeekRow>
    </LinkCard>
  );
}
