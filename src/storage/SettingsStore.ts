import {
  parseSettingsOverrides,
  type Settings,
} from '../domain/settings/Settings';
import type {KeyValueStore} from '../services/KeyValueStore';
import {logError} from '../utils/logError';
import {ObservableState} from '../utils/ObservableState';
import {SerialQueue} from '../utils/SerialQueue';

export const SETTINGS_KEY = 'settings';

type SettingsState = {settings: Settings; hasWriteFailed: boolean};

/** Stores only the changed settings, so that the others follow their defaults. */
export class SettingsStore extends ObservableState<SettingsState> {
  private overrides: Partial<Settings> = {};
  private readonly writeQueue = new SerialQueue();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly defaults: Settings,
  ) {
    super({settings: defaults, hasWriteFailed: false});
  }

  async loadSettings(): Promise<void> {
    const storedJson = await this.keyValueStore.getItem(SETTINGS_KEY);
    this.applyOverrides(parseSettingsOverrides(storedJson));
  }

  /** Applies `changes` at once. A failed write sets `hasWriteFailed`. */
  updateSettings = (changes: Partial<Settings>): void => {
    this.applyOverrides({...this.overrides, ...changes});
    this.writeOverrides(this.overrides).catch(error => {
      logError(error);
      this.setState({...this.getState(), hasWriteFailed: true});
    });
  };

  retryWrite = (): void => this.updateSettings({});

  dismissWriteFailure = (): void =>
    this.setState({...this.getState(), hasWriteFailed: false});

  /** Restores every default except `noticeAcked`. Rejects when the write fails. */
  async resetSettings(): Promise<void> {
    const overrides = {noticeAcked: this.getState().settings.noticeAcked};
    await this.writeOverrides(overrides);
    this.applyOverrides(overrides);
  }

  private applyOverrides(overrides: Partial<Settings>): void {
    this.overrides = overrides;
    this.setState({
      settings: {...this.defaults, ...overrides},
      hasWriteFailed: false,
    });
  }

  // Writes are serialized, so that an older value cannot overwrite a newer one.
  private writeOverrides(overrides: Partial<Settings>): Promise<void> {
    return this.writeQueue.enqueueJob(() =>
      this.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(overrides)),
    );
  }
}
