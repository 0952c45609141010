import {type PropsWithChildren, useState} from 'react';
import type {ReadingDraft} from '../storage/draftRepository';
import {AnnotationWriter} from '../tasks/records/AnnotationWriter';
import {DraftEditor} from '../tasks/records/DraftEditor';
import {createRequiredContext} from './createRequiredContext';
import {useRecordStore} from './RecordStoreContext';

const [DraftProvider, useDraftEditor] = createRequiredContext<DraftEditor>(
  'EditorProvider',
  'useDraftEditor',
);
const [AnnotationProvider, useAnnotationWriter] =
  createRequiredContext<AnnotationWriter>(
    'EditorProvider',
    'useAnnotationWriter',
  );

export {useAnnotationWriter, useDraftEditor};

type Props = PropsWithChildren<{storedDraft: ReadingDraft | null}>;

/** Provides the owners of edits that outlive a screen. */
export function EditorProvider({storedDraft, children}: Props) {
  const store = useRecordStore();
  const [draftEditor] = useState(() => new DraftEditor(store, storedDraft));
  const [annotationWriter] = useState(() => new AnnotationWriter(store, []));
  return (
    <DraftProvider value={draftEditor}>
      <AnnotationProvider value={annotationWriter}>
        {children}
      </AnnotationProvider>
    </DraftProvider>
  );
}
