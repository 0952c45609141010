import type {Strap} from '../domain/strap/Strap';
import type {Unsubscribe} from '../utils/Emitter';

/** The time that a system pairing dialog may delay discovery or the first packet. */
export const PAIRING_TIMEOUT_MS = 45_000;

export type AdapterState = 'poweredOn' | 'poweredOff' | 'unsupported';

export type StrapAdvertisement = Strap & {
  rssiDbm: number | null;
  /** Polar's advertised battery bit; null when it is absent. */
  isBatteryOk: boolean | null;
};

export type ScanFailureReason = 'locationOff' | 'scanFailed';

/** 'pairingRemoved': the strap has deleted a bond that the phone still holds. */
export type DisconnectReason =
  'linkLost' | 'connectionFailed' | 'pairingRemoved';

export type ScanListener = {
  onAdvertisement(advertisement: StrapAdvertisement): void;
  /** The scan has ended. */
  onFailure(reason: ScanFailureReason): void;
};

export type ConnectionListener = {
  /** Precedes every `onPacket` and `onBatteryLevel` call. */
  onConnect(): void;
  /** One raw Heart Rate Measurement notification. */
  onPacket(bytes: Uint8Array): void;
  onBatteryLevel(batteryPercent: number): void;
  /** The attempt failed or the link closed. Called at most once, and last. */
  onDisconnect(reason: DisconnectReason): void;
};

/**
 * Bluetooth access to heart-rate straps. A listener is never called
 * synchronously, nor after the returned function has been called.
 */
export interface StrapSource {
  /** Whether `connectStrap` fails for a strap that no scan has seen since Bluetooth started. */
  readonly requiresInitialScan: boolean;
  /** May show the system prompt. Resolves to whether Bluetooth use is allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  checkPermission(): Promise<boolean>;
  /** Reports the current state, then each change. Requires permission. */
  watchAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Requires 'poweredOn'. The returned function stops the scan. */
  startScan(listener: ScanListener): Unsubscribe;
  /**
   * Makes one connection attempt; requires 'poweredOn'. `timeoutMs` limits the
   * connect stage and `PAIRING_TIMEOUT_MS` the discovery stage. The returned
   * function cancels the attempt or closes the link.
   */
  connectStrap(
    strapId: string,
    timeoutMs: number,
    listener: ConnectionListener,
  ): Unsubscribe;
}
