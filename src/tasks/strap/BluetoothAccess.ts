import type {AdapterState, StrapSource} from '../../services/StrapSource';
import type {Unsubscribe} from '../../utils/Emitter';
import {logError} from '../../utils/logError';
import {ObservableState} from '../../utils/ObservableState';

export type BluetoothStatus = 'unknown' | 'permissionDenied' | AdapterState;

/** Tracks permission and adapter state. Makes no call before `requestAccess`. */
export class BluetoothAccess extends ObservableState<BluetoothStatus> {
  private isPermissionPending = false;
  private stopWatchingAdapter: Unsubscribe | null = null;

  constructor(private readonly source: StrapSource) {
    super('unknown');
  }

  /** Shows the system prompt unless permission is granted or being requested. */
  requestAccess(): void {
    this.resolvePermission(() => this.source.requestPermission());
  }

  /** Detects a permission granted in system settings, without a prompt. */
  recheckPermission(): void {
    if (this.getState() === 'permissionDenied') {
      this.resolvePermission(() => this.source.checkPermission());
    }
  }

  dispose(): void {
    this.stopWatchingAdapter?.();
    this.stopWatchingAdapter = null;
  }

  private async resolvePermission(
    getPermission: () => Promise<boolean>,
  ): Promise<void> {
    if (this.isPermissionPending || this.stopWatchingAdapter) {
      return;
    }
    this.isPermissionPending = true;
    // A rejected call counts as a denial.
    const isGranted = await getPermission().catch(logError);
    this.isPermissionPending = false;
    if (isGranted) {
      this.stopWatchingAdapter = this.source.watchAdapterState(state =>
        this.setState(state),
      );
    } else {
      this.setState('permissionDenied');
    }
  }
}
