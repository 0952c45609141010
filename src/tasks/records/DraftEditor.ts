import {
  createSaveDraftCommand,
  deleteDraft,
  type ReadingDraft,
} from '../../storage/draftRepository';
import type {SqlCommand} from '../../storage/SqlDatabase';
import {Autosaver} from './Autosaver';
import {saveReading} from './saveReading';

export type DraftDecision = 'save' | 'discard';

/** Owns the reading draft, from the end of its recording until Save or Discard. */
export class DraftEditor extends Autosaver<ReadingDraft | null> {
  // An edit that is queued behind Save or Discard would store the draft again.
  private isEditable = true;

  openDraft(draft: ReadingDraft): void {
    this.isEditable = true;
    this.saveValue(draft);
  }

  updateDraft(draft: ReadingDraft): void {
    if (this.isEditable) {
      this.saveValue(draft);
    }
  }

  /** Rejects when the write fails; the draft is then editable again. */
  async closeDraft(decision: DraftDecision): Promise<void> {
    const draft = this.getState().value;
    if (!draft) {
      throw new Error(`closeDraft('${decision}') requires an open draft`);
    }
    this.isEditable = false;
    try {
      await (decision === 'save'
        ? saveReading(this.store, draft)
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
