export type RecordType = 'reading' | 'session';

export type RecordReference = {recordType: RecordType; recordId: string};

export const TAG_KINDS = ['sleep', 'alcohol', 'training', 'stress'] as const;
type TagKind = (typeof TAG_KINDS)[number];

export const TAG_VALUES = {
  sleep: ['1', '2', '3', '4', '5'],
  alcohol: ['no', 'yes'],
  training: ['none', 'light', 'hard'],
  stress: ['1', '2', '3', '4', '5'],
} as const;
type TagValue = (typeof TAG_VALUES)[TagKind][number];

/** Whether the values of `kind` are the numbers 1 to 5. */
export function isScaleKind(kind: TagKind): kind is 'sleep' | 'stress' {
  return kind === 'sleep' || kind === 'stress';
}

export type Tag = {kind: TagKind; value: TagValue};

/** A record has at most one value per kind. */
export type Tags = Partial<Record<TagKind, TagValue>>;

/** The part of a record that the user edits. */
export type Annotation = {tags: Tags; note: string};

/** In UTF-16 code units, as `TextInput` counts them. */
export const MAX_NOTE_LENGTH = 280;

/** Selects the tag's value, or clears its kind when that value is selected. */
export function toggleTag(tags: Tags, {kind, value}: Tag): Tags {
  return {...tags, [kind]: tags[kind] === value ? undefined : value};
}

/** Returns the selected tags in the order of `TAG_KINDS`. */
export function listTags(tags: Tags): Tag[] {
  return TAG_KINDS.flatMap(kind => {
    const value = tags[kind];
    return value === undefined ? [] : [{kind, value}];
  });
}
