import type {
  AdapterState,
  ConnectionListener,
  ScanListener,
  StrapAdvertisement,
  StrapSource,
} from '../../src/services/StrapSource';
import {Emitter, type Unsubscribe} from '../../src/utils/Emitter';
import {ObservableState} from '../../src/utils/ObservableState';
import {skipPackets} from './packetStream';
import type {StrapScenario} from './strapScenarios';

const ADVERTISING_INTERVAL_MS = 500;

export const FAKE_STRAP = {
  id: 'A0:9E:1A:7A:3F:2C',
  name: 'Polar H10 7A3F2C1D',
  rssiDbm: -52,
  isBatteryOk: true,
} satisfies StrapAdvertisement;

type RadioState = {
  adapterState: AdapterState;
  isPermissionGranted: boolean;
  isInRange: boolean;
  batteryPercent: number;
  advertisement: StrapAdvertisement;
};

/** Simulates the phone's radio and one Polar H10 that sends byte packets. */
export class FakeStrapSource
  extends ObservableState<RadioState>
  implements StrapSource
{
  readonly requiresInitialScan = false;
  private readonly adapterStateEmitter = new Emitter<AdapterState>();
  private connectionListener: ConnectionListener | null = null;
  /** A `Date.now()` value, because `performance.now()` stops in device sleep. */
  private streamStartEpochMs = -Infinity;
  private packetTimer?: ReturnType<typeof setTimeout>;

  constructor(private scenario: StrapScenario) {
    super({
      adapterState: 'poweredOn',
      isPermissionGranted: true,
      isInRange: !scenario.isAbsent,
      batteryPercent: 80,
      advertisement: FAKE_STRAP,
    });
  }

  async requestPermission(): Promise<boolean> {
    return this.getState().isPermissionGranted;
  }

  async checkPermission(): Promise<boolean> {
    return this.getState().isPermissionGranted;
  }

  watchAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    const timer = setTimeout(() => listener(this.getState().adapterState), 0);
    const unsubscribe = this.adapterStateEmitter.subscribe(listener);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  startScan(listener: ScanListener): Unsubscribe {
    return this.watchAdvertisements(() =>
      listener.onAdvertisement(this.getState().advertisement),
    );
  }

  connectStrap(
    strapId: string,
    timeoutMs: number,
    listener: ConnectionListener,
  ): Unsubscribe {
    const stopWatching = this.watchAdvertisements(() => {
      const {advertisement, batteryPercent} = this.getState();
      if (strapId !== advertisement.id) {
        return;
      }
      endAttempt();
      this.connectionListener = listener;
      this.startPacketStream();
      listener.onConnect();
      this.connectionListener?.onBatteryLevel(batteryPercent);
    });
    const timeoutTimer = setTimeout(() => {
      endAttempt();
      listener.onDisconnect('connectionFailed');
    }, timeoutMs);
    function endAttempt() {
      stopWatching();
      clearTimeout(timeoutTimer);
    }

    return () => {
      endAttempt();
      if (this.connectionListener === listener) {
        this.closeLink();
      }
    };
  }

  isConnected(): boolean {
    return this.connectionListener !== null;
  }

  /** On an open link, the scenario's stream starts at once. */
  setScenario(scenario: StrapScenario): void {
    this.scenario = scenario;
    this.streamStartEpochMs = -Infinity;
    this.updateRadio({isInRange: !scenario.isAbsent});
    if (this.isConnected()) {
      this.startPacketStream();
    }
  }

  updateRadio(changes: Partial<RadioState>): void {
    this.setState({...this.getState(), ...changes});
    const listener = this.connectionListener;
    if (listener && !this.isReachable()) {
      this.closeLink();
      listener.onDisconnect('linkLost');
    }
    if (changes.adapterState) {
      this.adapterStateEmitter.emit(changes.adapterState);
    }
  }

  private isReachable(): boolean {
    const {adapterState, isInRange} = this.getState();
    return adapterState === 'poweredOn' && isInRange;
  }

  private watchAdvertisements(onAdvertisement: () => void): Unsubscribe {
    const timer = setInterval(() => {
      if (this.isReachable()) {
        onAdvertisement();
      }
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private startPacketStream(): void {
    const {
      createPacketStream,
      disconnectAtSec = Infinity,
      timelineMs = 0,
    } = this.scenario;
    if (Math.abs(Date.now() - this.streamStartEpochMs) >= timelineMs) {
      this.streamStartEpochMs = Date.now();
    }
    const elapsedMs = Date.now() - this.streamStartEpochMs;
    const stream = skipPackets(createPacketStream(), elapsedMs);
    const startMs = performance.now() - elapsedMs;
    const scheduleNextPacket = () => {
      const {done, value: packet} = stream.next();
      if (done) {
        return;
      }
      this.packetTimer = setTimeout(
        () => {
          scheduleNextPacket();
          this.connectionListener?.onPacket(packet.bytes);
          if (packet.offsetMs >= disconnectAtSec * 1000) {
            this.updateRadio({isInRange: false});
          }
        },
        startMs + packet.offsetMs - performance.now(),
      );
    };
    clearTimeout(this.packetTimer);
    scheduleNextPacket();
  }

  private closeLink(): void {
    clearTimeout(this.packetTimer);
    this.connectionListener = null;
  }
}
