import {daysInWeek} from 'date-fns/constants';
import {getISODay} from 'date-fns/getISODay';
import {View} from 'react-native';
import {WeekCell, WeekRow, WeekText} from '../../components/charts/WeekRow';
import {DayMarker} from '../../components/readiness/DayMarker';
import {useLocale} from '../../contexts/LocaleContext';
import {parseLocalDate} from '../../domain/time/localDate';
import type {DailyReading} from '../../domain/trends/listDailyReadings';

/** One week is one row. Longer periods get rows from Monday to Sunday, padded with undefined. */
function splitIntoWeeks(
  dailyReadings: DailyReading[],
): (DailyReading | undefined)[][] {
  const paddingCount =
    dailyReadings.length > daysInWeek
      ? getISODay(parseLocalDate(dailyReadings[0].localDate)) - 1
      : 0;
  const weekCount = Math.ceil(
    (paddingCount + dailyReadings.length) / daysInWeek,
  );
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from(
      {length: daysInWeek},
      (_day, dayIndex) =>
        dailyReadings[weekIndex * daysInWeek + dayIndex - paddingCount],
    ),
  );
}

export function ReadinessCalendar({
  dailyReadings,
}: {
  dailyReadings: DailyReading[];
}) {
  const {t, formatMonthDay, formatWeekday} = useLocale();
  const weeks = splitIntoWeeks(dailyReadings);
  const fullWeek = weeks.find(week => week.every(day => day !== undefined));
  const dayDescriptions = dailyReadings.flatMap(({localDate, reading}) =>
    reading && reading.readiness !== 'none'
      ? `${formatMonthDay(parseLocalDate(localDate))} ${t(`readiness.${reading.readiness}.word`)}`
      : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[t('trends.readiness'), ...dayDescriptions].join(', ')}>
      <WeekRow>
        {fullWeek?.map(({localDate}) => (
          <WeekCell key={localDate}>
            <WeekText>{formatWeekday(parseLocalDate(localDate))}</WeekText>
          </WeekCell>
        ))}
      </WeekRow>
      {weeks.map((week, weekIndex) => (
        <WeekRow key={weekIndex}>
          {week.map((day, dayIndex) => (
            <WeekCell key={dayIndex}>
              {day && <DayMarker reading={day.reading} />}
            </WeekCell>
          ))}
        </WeekRow>
      ))}
    </View>
  );
}
