import {correctArtefacts} from '../../../src/domain/hrv/correctArtefacts';

const createSeries = (rrMs, neighborMs) => [
  ...Array(4).fill(neighborMs),
  rrMs,
  ...Array(4).fill(neighborMs),
];

it.each([
  ['below 300 ms', 299, 310],
  ['above 2000 ms', 2001, 1990],
  ['more than 20% above the median', 1201, 1000],
  ['more than 20% below the median', 799, 1000],
])('rejects an interval %s', (_, rrMs, neighborMs) => {
  expect(
    correctArtefacts(createSeries(rrMs, neighborMs)).artefactIndexes,
  ).toEqual([4]);
});

it.each([
  ['of 300 ms', 300, 310],
  ['of 2000 ms', 2000, 1990],
  ['that rounds to 300 ms', 299.6, 310],
  ['exactly 20% from the median', 1200, 1000],
])('accepts an interval %s', (_, rrMs, neighborMs) => {
  expect(
    correctArtefacts(createSeries(rrMs, neighborMs)).artefactIndexes,
  ).toEqual([]);
});

it('accepts a beat that only one window placement rejects', () => {
  // Index 3 is 25% above one median (800) and 9% below the other (1100).
  expect(
    correctArtefacts([800, 800, 800, 1000, 1100, 1150, 1150, 1150])
      .artefactIndexes,
  ).not.toContain(3);
});

it('excludes out-of-range values from neighbor windows', () => {
  expect(
    correctArtefacts([1000, 2500, 2500, 1000, 2500, 2500, 1000])
      .artefactIndexes,
  ).toEqual([1, 2, 4, 5]);
});

it('interpolates consecutive artefacts linearly', () => {
  expect(correctArtefacts([900, 900, 2500, 2500, 1000, 1000]).rrClean).toEqual([
    900, 900, 933, 967, 1000, 1000,
  ]);
});

it('uses the nearest valid value at both ends', () => {
  expect(correctArtefacts([100, 900, 950, 2500]).rrClean).toEqual([
    900, 900, 950, 950,
  ]);
});

it('returns null for fewer than 2 valid intervals', () => {
  expect(correctArtefacts([1000, 2500])).toBeNull();
});

it('compares with the median, which one extreme neighbor does not shift', () => {
  // The mean of the neighbors of each 600 ms beat beside index 4 is 860 ms.
  expect(correctArtefacts(createSeries(1900, 600)).artefactIndexes).toEqual([
    4,
  ]);
});

it.each([
  [3, [6, 7, 8]],
  [4, []],
])(
  'with 5 neighbors rejects from a run of %i long beats the indexes %j',
  (runLength, expectedIndexes) => {
    const rrRaw = [
      ...Array(6).fill(800),
      ...Array(runLength).fill(1100),
      ...Array(6).fill(800),
    ];

    expect(correctArtefacts(rrRaw).artefactIndexes).toEqual(expectedIndexes);
  },
);
