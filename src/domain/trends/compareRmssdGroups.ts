import {sum} from 'simple-statistics';
import {type Tag, TAG_KINDS, TAG_VALUES} from '../records/Annotation';
import {getTimeOfDay, type TimeOfDay, TIMES_OF_DAY} from '../time/timeOfDay';

const MIN_HEADLINE_READING_COUNT = 3;

/** An aggregate of the readings that pass `isBaselineEligible`. */
type RmssdTotal = {readingCount: number; rmssdSumMs: number};
export type HourTotal = RmssdTotal & {localHour: number};
export type TagTotal = RmssdTotal & Tag;

export type RmssdGroup = {readingCount: number; meanRmssdMs: number | null};

export type TimeOfDayComparison = {
  /** Only the groups that have readings. */
  groups: (RmssdGroup & {timeOfDay: TimeOfDay})[];
  /** null for fewer than two groups, or when the two highest means round to the same ms. */
  bestTimeOfDay: TimeOfDay | null;
};

type TagImpact = {
  tag: Tag;
  withTag: RmssdGroup;
  /** Includes untagged readings. */
  withoutTag: RmssdGroup;
  /** `withTag` minus the overall mean. */
  differenceMs: number;
};

export type TagComparison = {
  overall: RmssdGroup;
  /** One entry per tag value in use. */
  impacts: TagImpact[];
  /** The largest non-zero difference with at least `MIN_HEADLINE_READING_COUNT` readings. */
  largestImpact: TagImpact | null;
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

/** Subtracts the rounded means, so that the result agrees with the displayed ones. */
export function subtractMeans(left: RmssdGroup, right: RmssdGroup): number {
  return Math.round(left.meanRmssdMs ?? 0) - Math.round(right.meanRmssdMs ?? 0);
}

export function compareTimesOfDay(
  hourTotals: readonly HourTotal[],
): TimeOfDayComparison {
  const groups = TIMES_OF_DAY.map(timeOfDay => {
    const totals = hourTotals.filter(
      ({localHour}) => getTimeOfDay(localHour) === timeOfDay,
    );
    return {timeOfDay, ...toGroup(addTotals(totals))};
  }).filter(group => group.readingCount > 0);
  const [first, second] = [...groups].sort((left, right) =>
    subtractMeans(right, left),
  );
  return {
    groups,
    bestTimeOfDay:
      second && subtractMeans(first, second) > 0 ? first.timeOfDay : null,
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
  const overall = toGroup(overallTotal);
  const impacts = orderedTotals.map(({kind, value, ...total}) => ({
    tag: {kind, value},
    withTag: toGroup(total),
    withoutTag: toGroup({
      readingCount: overallTotal.readingCount - total.readingCount,
      rmssdSumMs: overallTotal.rmssdSumMs - total.rmssdSumMs,
    }),
    differenceMs: subtractMeans(toGroup(total), overall),
  }));
  const [largestImpact = null] = impacts
    .filter(
      ({withTag, differenceMs}) =>
        withTag.readingCount >= MIN_HEADLINE_READING_COUNT &&
        differenceMs !== 0,
    )
    .sort(
      (left, right) =>
        Math.abs(right.differenceMs) - Math.abs(left.differenceMs),
    );
  return {overall, impacts, largestImpact};
}
