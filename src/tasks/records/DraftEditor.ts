import type {Annotation} from '../../domain/records/Annotation';
import type {Reading} from '../../domain/records/Reading';
import {
  createSaveDraftCommand,
  deleteDraft,
  type ReadingDraft,
} from '../../storage/draftRepository';
import type {SqlCommand} from '../../storage/SqlDatabase';
import {Autosaver} from './Autosaver';
import {saveReading} from './saveReading';

export type DraftDecision = 'save' | 'discard';

type DraftEdit = Partial<Annotation & Pick<Reading, 'isExcludedFromBaseline'>>;

/** Owns the reading draft, from the end of its recording until Save or Discard. */
export class DraftEditor extends Autosaver<ReadingDraft | null> {
  // An edit that is queued behind Save or Discard would store the draft again.
  private isEditable = true;

  openDraft(draft: ReadingDraft): void {
    this.isEditable = true;
    this.saveValue(draft);
  }

  getDraft(): ReadingDraft {
    const draft = this.getState().value;
    if (!draft) {
      throw new Error(
        'getDraft requires a stored draft or a call of openDraft',
      );
    }
    return draft;
  }

  updateDraft({tags, ...readingFields}: DraftEdit): void {
    if (this.isEditable) {
      const draft = this.getDraft();
      this.saveValue({
        ...draft,
        reading: {...draft.reading, ...readingFields},
        tags: tags ?? draft.tags,
      });
    }
  }

  /** Rejects when the write fails; the draft is then editable again. */
  async closeDraft(decision: DraftDecision): Promise<void> {
    this.isEditable = false;
    try {
      await (decision === 'save'
        ? saveReading(this.store, this.getDraft())
        : deleteDraft(this.store));
    } catch (error) {
      this.isEditable = true;
      throw error;
    }
  }

  protected createWriteCommands(draft: ReadingDraft | null): SqlCommand[] {
    return draft ? [createSaveDraftCommand(draft)] : [];
  }
}
