import {useLocale} from '../../contexts/LocaleContext';
import {
  type DateRange,
  parseLocalDate,
  toLocalDate,
} from '../../domain/time/localDate';
import {Card} from '../layout/Card';
import {DateTimeField} from './DateTimeField';

const BOUNDS = ['startDate', 'endDate'] as const;

type Props = {range: DateRange; onChange: (range: DateRange) => void};

export function DateRangePicker({range, onChange}: Props) {
  const {t} = useLocale();

  // A date beyond the opposite bound moves that bound too.
  function changeBound(bound: keyof DateRange, value: Date) {
    const date = toLocalDate(value);
    const nextRange = {...range, [bound]: date};
    onChange(
      nextRange.startDate <= nextRange.endDate
        ? nextRange
        : {startDate: date, endDate: date},
    );
  }

  return (
    <Card isCompact>
      {BOUNDS.map(bound => (
        <DateTimeField
          key={bound}
          label={t(`dateRange.${bound}`)}
          mode="date"
          value={parseLocalDate(range[bound])}
          onChange={value => changeBound(bound, value)}
        />
      ))}
    </Card>
  );
}
