import type {DailyReading} from '../../domain/trends/listDailyReadings';
import {Icon} from '../Icon';
import {ReadinessShape} from './ReadinessShape';

const MARKER_SIZE = 18;

/** A date's light, a hollow ring for a reading without one, or a dash without a reading. */
export function DayMarker({reading}: Pick<DailyReading, 'reading'>) {
  if (reading && reading.readiness !== 'none') {
    return <ReadinessShape light={reading.readiness} size={MARKER_SIZE} />;
  }
  return (
    <Icon
      name={reading ? 'circle-outline' : 'minus'}
      size={MARKER_SIZE}
      color="textSecondary"
    />
  );
}
