export const TIMES_OF_DAY = [
  'morning',
  'afternoon',
  'evening',
  'night',
] as const;

export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export function getTimeOfDay(localHour: number): TimeOfDay {
  if (localHour < 4 || localHour >= 22) {
    return 'night';
  }
  if (localHour < 12) {
    return 'morning';
  }
  return localHour < 17 ? 'afternoon' : 'evening';
}
