import {sum} from 'simple-statistics';
import {type Tag, TAG_KINDS, TAG_VALUES} from '../records/Annotation';
import {getTimeOfDay, type TimeOfDay, TIMES_OF_DAY} from '../time/timeOfDay';

/** An aggregate of good and fair readings. */
type RmssdTotal = {readingCount: number; rmssdSumMs: number};
export type HourTotal = RmssdTotal & {localHour: number};
export type TagTotal = RmssdTotal & Tag;

export type RmssdGroup = {readingCount: number; meanRmssdMs: number | null};

export type TimeOfDayComparison = {
  groups: (RmssdGroup & {timeOfDay: TimeOfDay})[];
  /** null unless at least two groups have readings. */
  bestTimeOfDay: TimeOfDay | null;
};

export type TagComparison = {
  overall: RmssdGroup;
  /** One entry per tag value in use. `withoutTag` includes untagged readings. */
  impacts: {tag: Tag; withTag: RmssdGroup; withoutTag: RmssdGroup}[];
};

function addTotals(totals: readonly RmssdTotal[]): RmssdTotal {
  return {
    readingCount: sum(totals.map(total => total.readingCount)),
    rmssdSumMs: sum(totals.map(total => total.rmssdSumMs)),
  };
}

function toGroup({readingCount, rmssdSumMs}: RmssdTotal): RmssdGroup {
  return {
    readingCount,
    meanRmssdMs: readingCount > 0 ? rmssdSumMs / readingCount : null,
  };
}

export function compareTimesOfDay(
  hourTotals: readonly HourTotal[],
): TimeOfDayComparison {
  const groups = TIMES_OF_DAY.map(timeOfDay => {
    const totals = hourTotals.filter(
      ({localHour}) => getTimeOfDay(localHour) === timeOfDay,
    );
    return {timeOfDay, ...toGroup(addTotals(totals))};
  });
  const rankedGroups = groups
    .filter(group => group.readingCount > 0)
    .sort((left, right) => (right.meanRmssdMs ?? 0) - (left.meanRmssdMs ?? 0));
  return {
    groups,
    bestTimeOfDay: rankedGroups.length >= 2 ? rankedGroups[0].timeOfDay : null,
  };
}

/** `hourTotals` supplies the overall total: it counts each reading once. */
export function compareTags(
  tagTotals: readonly TagTotal[],
  hourTotals: readonly HourTotal[],
): TagComparison {
  const overallTotal = addTotals(hourTotals);
  const orderedTotals = TAG_KINDS.flatMap(kind =>
    TAG_VALUES[kind].flatMap(value =>
      tagTotals.filter(total => total.kind === kind && total.value === value),
    ),
  );
  return {
    overall: toGroup(overallTotal),
    impacts: orderedTotals.map(({kind, value, ...total}) => ({
      tag: {kind, value},
      withTag: toGroup(total),
      withoutTag: toGroup({
        readingCount: overallTotal.readingCount - total.readingCount,
        rmssdSumMs: overallTotal.rmssdSumMs - total.rmssdSumMs,
      }),
    })),
  };
}
