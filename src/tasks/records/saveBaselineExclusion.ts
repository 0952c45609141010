import {
  createSetExclusionCommand,
  selectReadings,
} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {createReassessmentCommands} from './createReassessmentCommands';

/** Sets `isExcludedFromBaseline` of a stored reading and reassesses the later ones. */
export function saveBaselineExclusion(
  store: RecordStore,
  readingId: string,
  isExcludedFromBaseline: boolean,
): Promise<void> {
  return store.writeBatch(async () => {
    const readings = await selectReadings(store, 'WHERE id = ?', [readingId]);
    const savedReadings = readings.map(reading => ({
      ...reading,
      isExcludedFromBaseline,
    }));
    return [
      createSetExclusionCommand(readingId, isExcludedFromBaseline),
      ...(await createReassessmentCommands(store, {savedReadings})),
    ];
  });
}
