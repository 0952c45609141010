import type {ReadingAssessment} from '../../domain/readiness/assessReading';
import type {Annotation} from '../../domain/records/Annotation';
import type {Reading} from '../../domain/records/Reading';
import {findTags} from '../../storage/annotationRepository';
import {findReading} from '../../storage/readingRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {loadReadingAssessment} from './loadReadingAssessment';

type ReadingDetail = {
  reading: Reading;
  assessment: ReadingAssessment;
  annotation: Annotation;
};

export async function loadReadingDetail(
  store: RecordStore,
  readingId: string,
): Promise<ReadingDetail | null> {
  const reading = await findReading(store, readingId);
  return (
    reading && {
      reading,
      assessment: await loadReadingAssessment(store, reading),
      annotation: {tags: await findTags(store, readingId), note: reading.note},
    }
  );
}
