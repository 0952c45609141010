import type {Tags} from '../records/Annotation';
import type {ReadingSummary} from '../records/Reading';
import type {Session} from '../records/Session';
import type {DateRange} from '../time/localDate';

export type TaggedReading = ReadingSummary & {tags: Tags};

/** The records of `range`, oldest first. */
export type ExportData = {
  range: DateRange;
  readings: TaggedReading[];
  sessions: Session[];
};

export const EXPORT_FORMATS = ['csv', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
