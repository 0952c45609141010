import {median} from 'simple-statistics';
import {clamp} from '../../utils/math';

const MIN_RR_MS = 300;
const MAX_RR_MS = 2000;
const MAX_DEVIATION_PERCENT = 20;
const NEIGHBOR_COUNT = 5;

export type ArtefactCorrection = {rrClean: number[]; artefactIndexes: number[]};

// The window excludes the beat at `index` and shifts inward at both ends.
function getNeighbors(
  rrIntervalsMs: readonly number[],
  index: number,
  precedingCount: number,
): number[] {
  const windowLength = NEIGHBOR_COUNT + 1;
  const maxStartIndex = Math.max(rrIntervalsMs.length - windowLength, 0);
  const startIndex = clamp(index - precedingCount, 0, maxStartIndex);
  return rrIntervalsMs
    .slice(startIndex, startIndex + windowLength)
    .filter((_, offset) => startIndex + offset !== index);
}

function exceedsDeviationLimit(rrMs: number, neighbors: number[]): boolean {
  if (neighbors.length === 0) {
    return false;
  }
  const medianMs = median(neighbors);
  return Math.abs(rrMs - medianMs) * 100 > MAX_DEVIATION_PERCENT * medianMs;
}

// Five neighbors cannot be centered on a beat, so both placements must reject
// it. Either one alone rejects the steep slopes of deep breathing.
function isOutlier(rrIntervalsMs: readonly number[], index: number): boolean {
  const rrMs = rrIntervalsMs[index];
  return (
    exceedsDeviationLimit(rrMs, getNeighbors(rrIntervalsMs, index, 3)) &&
    exceedsDeviationLimit(rrMs, getNeighbors(rrIntervalsMs, index, 2))
  );
}

function findValidIndexes(rrRaw: readonly number[]): number[] {
  const inRangeIndexes = [...rrRaw.keys()].filter(
    index => rrRaw[index] >= MIN_RR_MS && rrRaw[index] <= MAX_RR_MS,
  );
  const inRangeValues = inRangeIndexes.map(index => rrRaw[index]);
  return inRangeIndexes.filter((_, index) => !isOutlier(inRangeValues, index));
}

/**
 * Replaces each rejected interval by linear interpolation between its valid
 * neighbors. Returns null when `rrRaw` has fewer than 2 valid intervals.
 */
export function correctArtefacts(
  rrRaw: readonly number[],
): ArtefactCorrection | null {
  const rrClean = rrRaw.map(Math.round);
  const validIndexes = findValidIndexes(rrClean);
  if (validIndexes.length < 2) {
    return null;
  }

  const firstIndex = validIndexes[0];
  const lastIndex = validIndexes[validIndexes.length - 1];
  rrClean.fill(rrClean[firstIndex], 0, firstIndex);
  rrClean.fill(rrClean[lastIndex], lastIndex + 1);

  let leftIndex = firstIndex;
  for (const rightIndex of validIndexes) {
    const differenceMs = rrClean[rightIndex] - rrClean[leftIndex];
    for (let index = leftIndex + 1; index < rightIndex; index++) {
      const offsetMs =
        (differenceMs * (index - leftIndex)) / (rightIndex - leftIndex);
      rrClean[index] = Math.round(rrClean[leftIndex] + offsetMs);
    }
    leftIndex = rightIndex;
  }

  const validIndexSet = new Set(validIndexes);
  const artefactIndexes = [...rrClean.keys()].filter(
    index => !validIndexSet.has(index),
  );
  return {rrClean, artefactIndexes};
}
