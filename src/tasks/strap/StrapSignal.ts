import {parseHeartRateMeasurement} from '../../domain/strap/parseHeartRateMeasurement';
import {Emitter} from '../../utils/Emitter';
import {ObservableState} from '../../utils/ObservableState';

const RR_TIMEOUT_MS = 5000;

/**
 * 'pending': no RR interval since connecting, or no link.
 * 'timedOut': the link is open, but `RR_TIMEOUT_MS` passed without an RR interval.
 */
export type StrapSignalState =
  | {status: 'pending' | 'timedOut'}
  | {status: 'receiving'; heartRateBpm: number | null};

/** Parses the packets of the current link and detects signal loss. */
export class StrapSignal extends ObservableState<StrapSignalState> {
  private readonly rrEmitter = new Emitter<readonly number[]>();
  private readonly lossEmitter = new Emitter();
  private rrTimer?: ReturnType<typeof setTimeout>;

  constructor() {
    super({status: 'pending'});
  }

  /** Emits the RR intervals (ms, oldest first) of each packet that has any. */
  subscribeToRrIntervals = this.rrEmitter.subscribe;

  /** Emits once when 'receiving' ends, by a disconnect or by the RR timeout. */
  subscribeToLoss = this.lossEmitter.subscribe;

  handleConnect(): void {
    this.restartRrTimer();
  }

  handlePacket(bytes: Uint8Array): void {
    const measurement = parseHeartRateMeasurement(bytes);
    // Off the skin, an H10 repeats its last heart rate without RR intervals.
    if (!measurement || measurement.rrIntervalsMs.length === 0) {
      return;
    }
    const {heartRateBpm, rrIntervalsMs} = measurement;
    this.restartRrTimer();
    this.setState({
      status: 'receiving',
      heartRateBpm: heartRateBpm > 0 ? heartRateBpm : null,
    });
    this.rrEmitter.emit(rrIntervalsMs);
  }

  handleDisconnect(): void {
    clearTimeout(this.rrTimer);
    this.endSignal('pending');
  }

  /** Like `handleDisconnect`, without a loss event. */
  resetSignal(): void {
    clearTimeout(this.rrTimer);
    this.setState({status: 'pending'});
  }

  private restartRrTimer(): void {
    clearTimeout(this.rrTimer);
    this.rrTimer = setTimeout(() => this.endSignal('timedOut'), RR_TIMEOUT_MS);
  }

  private endSignal(status: 'pending' | 'timedOut'): void {
    const wasReceiving = this.getState().status === 'receiving';
    this.setState({status});
    if (wasReceiving) {
      this.lossEmitter.emit();
    }
  }
}
