export const QUALITY_GRADES = ['good', 'fair', 'poor'] as const;
export type QualityGrade = (typeof QUALITY_GRADES)[number];

const MIN_GOOD_SCORE = 95;
const MIN_FAIR_SCORE = 85;

export function calculateQualityScore(
  artefactCount: number,
  beatCount: number,
): number {
  return Math.round((100 * (beatCount - artefactCount)) / beatCount);
}

export function getQualityGrade(qualityScore: number): QualityGrade {
  if (qualityScore >= MIN_GOOD_SCORE) {
    return 'good';
  }
  return qualityScore >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}
