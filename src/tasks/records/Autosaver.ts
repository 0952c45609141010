import type {RecordStore} from '../../storage/RecordStore';
import type {SqlCommand} from '../../storage/SqlDatabase';
import {logError} from '../../utils/logError';
import {ObservableState} from '../../utils/ObservableState';

/** 'failed' lasts until a write succeeds. */
type AutosaveState<Value> = {
  value: Value;
  status: 'saved' | 'saving' | 'failed';
};

/**
 * Holds a value and writes each change. At most one write is in flight and one
 * is queued; the queued one takes the value that is current when it starts.
 */
export abstract class Autosaver<Value> extends ObservableState<
  AutosaveState<Value>
> {
  private isWriteQueued = false;

  constructor(
    protected readonly store: RecordStore,
    storedValue: Value,
  ) {
    super({value: storedValue, status: 'saved'});
  }

  retryWrite = (): void => this.saveValue(this.getState().value);

  protected abstract createWriteCommands(
    value: Value,
  ): SqlCommand[] | Promise<SqlCommand[]>;

  protected saveValue(value: Value): void {
    const {status} = this.getState();
    this.setState({value, status: status === 'failed' ? status : 'saving'});
    if (!this.isWriteQueued) {
      this.queueWrite();
    }
  }

  private async queueWrite(): Promise<void> {
    this.isWriteQueued = true;
    try {
      await this.store.writeBatch(() => {
        this.isWriteQueued = false;
        return this.createWriteCommands(this.getState().value);
      });
      this.setState({
        ...this.getState(),
        status: this.isWriteQueued ? 'saving' : 'saved',
      });
    } catch (error) {
      logError(error);
      this.setState({...this.getState(), status: 'failed'});
    }
  }
}
