import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {useEffect, useState} from 'react';
import {type LocalDate, toLocalDate} from '../domain/time/localDate';
import {useAppStateChange} from './useAppStateChange';

/** Returns today's date. Rerenders at midnight and on foreground. */
export function useLocalDate(): LocalDate {
  const [nowMs, setNowMs] = useState(Date.now);

  useAppStateChange({onForeground: () => setNowMs(Date.now())});
  useEffect(() => {
    const midnight = startOfDay(addDays(nowMs, 1));
    const timer = setTimeout(
      () => setNowMs(Date.now()),
      midnight.getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [nowMs]);

  return toLocalDate(nowMs);
}
