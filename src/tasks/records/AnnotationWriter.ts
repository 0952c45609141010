import type {
  Annotation,
  RecordReference,
} from '../../domain/records/Annotation';
import {createSaveAnnotationCommands} from '../../storage/annotationRepository';
import type {SqlCommand} from '../../storage/SqlDatabase';
import {Autosaver} from './Autosaver';

type AnnotationEdit = {record: RecordReference; annotation: Annotation};

/**
 * Writes the edited tags and notes of stored records. It outlives the screens,
 * so a record that is reopened before its write commits shows the edit.
 */
export class AnnotationWriter extends Autosaver<AnnotationEdit[]> {
  saveAnnotation(record: RecordReference, annotation: Annotation): void {
    const {value: edits, status} = this.getState();
    const otherUnsavedEdits =
      status === 'saved'
        ? []
        : edits.filter(edit => edit.record.recordId !== record.recordId);
    this.saveValue([...otherUnsavedEdits, {record, annotation}]);
  }

  /** Drops the edits in memory, including those whose write has failed. */
  clearEdits = (): void => this.setState({value: [], status: 'saved'});

  protected async createWriteCommands(
    edits: AnnotationEdit[],
  ): Promise<SqlCommand[]> {
    const commandLists = await Promise.all(
      edits.map(({record, annotation}) =>
        createSaveAnnotationCommands(this.store, record, annotation),
      ),
    );
    return commandLists.flat();
  }
}
