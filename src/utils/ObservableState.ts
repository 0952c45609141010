import {Emitter} from './Emitter';

/** Holds immutable state in the form that `useSyncExternalStore` reads. */
export class ObservableState<State> {
  private readonly changeEmitter = new Emitter();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  subscribe = this.changeEmitter.subscribe;

  getState = (): State => this.state;

  protected setState(state: State): void {
    this.state = state;
    this.changeEmitter.emit();
  }
}
