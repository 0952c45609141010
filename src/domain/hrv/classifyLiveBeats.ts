import {type ArtefactCorrection, correctArtefacts} from './correctArtefacts';
import {
  calculateQualityScore,
  getQualityGrade,
  type QualityGrade,
} from './quality';

// A beat's classification can change until this many beats follow it.
const CLASSIFICATION_LAG_BEAT_COUNT = 3;

type LiveClassification = ArtefactCorrection & {
  artefactCount: number;
  /** null until a beat is classified. */
  qualityGrade: QualityGrade | null;
};

/** Corrects an unfinished recording, omitting the beats that are not yet classified. */
export function classifyLiveBeats(
  rrRaw: readonly number[],
): LiveClassification {
  const classifiedCount = Math.max(
    rrRaw.length - CLASSIFICATION_LAG_BEAT_COUNT,
    0,
  );
  const correction = correctArtefacts(rrRaw);
  const artefactIndexes =
    correction?.artefactIndexes.filter(index => index < classifiedCount) ?? [];
  const artefactCount = correction ? artefactIndexes.length : classifiedCount;
  return {
    rrClean: correction?.rrClean.slice(0, classifiedCount) ?? [],
    artefactIndexes,
    artefactCount,
    qualityGrade:
      classifiedCount > 0
        ? getQualityGrade(calculateQualityScore(artefactCount, classifiedCount))
        : null,
  };
}
