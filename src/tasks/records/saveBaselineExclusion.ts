import {
  createSetExclusionCommand,
  findReadingSummary,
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
    const reading = await findReadingSummary(store, readingId);
    const savedReadings = reading ? [{...reading, isExcludedFromBaseline}] : [];
    return [
      createSetExclusionCommand(readingId, isExcludedFromBaseline),
      ...(await createReassessmentCommands(store, {savedReadings})),
    ];
  });
}
