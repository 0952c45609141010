import {classifyLiveBeats} from '../../../src/domain/hrv/classifyLiveBeats';

it.each([
  [2, 0],
  [3, 1],
])(
  'counts a live artefact with %i following beats as %i',
  (followingCount, expectedCount) => {
    const rrRaw = [1000, 1000, 1000, 1500, ...Array(followingCount).fill(1000)];

    expect(classifyLiveBeats(rrRaw).artefactCount).toBe(expectedCount);
  },
);
