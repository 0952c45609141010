import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {sum} from 'simple-statistics';
import {WeekCell, WeekRow, WeekText} from '../../components/charts/WeekRow';
import {useLocale} from '../../contexts/LocaleContext';
import {useTheme} from '../../contexts/ThemeContext';
import {parseLocalDate} from '../../domain/time/localDate';
import type {DatedValue} from '../../domain/trends/createDateSeries';
import {LinkCard} from './LinkCard';

const MAX_BAR_HEIGHT = 36;
const EMPTY_BAR_HEIGHT = 3;

export function WeekMinutesCard({dailyMinutes}: {dailyMinutes: DatedValue[]}) {
  const {t, formatMinutes, formatNumber, formatWeekday} = useLocale();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const days = dailyMinutes.map(({localDate, value}) => ({
    weekday: formatWeekday(parseLocalDate(localDate)),
    minutes: value,
  }));
  const minuteValues = days.map(({minutes}) => minutes);
  const heightPerMinute = MAX_BAR_HEIGHT / Math.max(...minuteValues, 1);
  return (
    <LinkCard
      title={t('home.lastWeek')}
      caption={formatMinutes(sum(minuteValues))}
      summary={days
        .map(({weekday, minutes}) => `${weekday} ${formatMinutes(minutes)}`)
        .join(', ')}
      onPress={() => navigation.navigate('History')}>
      <WeekRow>
        {days.map(({weekday, minutes}, index) => (
          <WeekCell key={weekday}>
            <WeekText>{minutes > 0 && formatNumber(minutes)}</WeekText>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(minutes * heightPerMinute, EMPTY_BAR_HEIGHT),
                  backgroundColor: minutes > 0 ? colors.primary : colors.track,
                },
              ]}
            />
            <WeekText isEmphasized={index === days.length - 1}>
              {weekday}
            </WeekText>
          </WeekCell>
        ))}
      </WeekRow>
    </LinkCard>
  );
}

const styles = StyleSheet.create({bar: {width: 18, borderRadius: 4}});
