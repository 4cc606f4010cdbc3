import type { RecordSet } from '../../src/records/recordSet';
import type { Preferences, Settings } from '../../src/settings-store/settings';
import { openStores, type Stores } from '../../src/shell/openStores';
import { generateRecords, type GeneratorOptions } from '../sample-data/generateRecords';
import { goToBackground } from '../stand-ins/appLifecycle';
import { advanceClock, clock } from '../stand-ins/clock';
import { eraseStorage, indexedDbStorage } from '../stand-ins/indexedDbStorage';
import { suspendStorage } from '../stand-ins/simulatedStorage';
import {
  isAppRunning,
  type SimulatedAuthentication,
  updateSimulation,
} from '../stand-ins/simulation';
import { standInDeviceServices } from '../stand-ins/standInDeviceServices';
import { damageStorage, type StorageDamage } from './storageDamage';

export interface StoredOptions {
  settings?: Partial<Settings>;
  preferences?: Partial<Preferences>;
}

export interface LaunchOptions extends StoredOptions {
  /** What the clock reads at launch, in epoch milliseconds. */
  now: number;
  /** The records, or how to generate them. Without it, the app is a fresh install. */
  records?: RecordSet | Omit<GeneratorOptions, 'today'>;
  damage?: StorageDamage;
}

/** Each of these kills the app, changes the stored data, and then loads the page at `/`. */
export interface RestartingControls {
  /** Replaces everything stored with the sample clinic, and accepts the first-run notice. */
  loadSamples(options?: StoredOptions): Promise<void>;
  /** Like `loadSamples`, with the records that `generatorOptions` describes. */
  loadGenerated(
    generatorOptions: Omit<GeneratorOptions, 'today'>,
    options?: StoredOptions,
  ): Promise<void>;
  /** `damage` defaults to `patients`. */
  damageStorage(damage?: StorageDamage): Promise<void>;
  eraseEverything(): Promise<void>;
  restartApp(): Promise<void>;
}

/** These act on the running app. What they set lasts until it is set again or the tab closes. */
export interface SimulationControls {
  /** Prepares the device and starts the app without a second page load. Needs `isLaunchDeferred`. */
  launchApp(options: LaunchOptions): Promise<void>;
  setAuthenticationResult(result: SimulatedAuthentication): Promise<void>;
  setRejectsReads(rejectsReads: boolean): Promise<void>;
  setRejectsWrites(rejectsWrites: boolean): Promise<void>;
  /** Delays each of the app's storage calls. */
  setStorageDelay(milliseconds: number): Promise<void>;
  /** Every storage call after the next `allowedCallCount` stays pending until a restart. */
  suspendStorage(allowedCallCount?: number): Promise<void>;
  /** Resolves on return to the foreground. `milliseconds` defaults to 61 s, which locks the app. */
  goToBackground(milliseconds?: number): Promise<void>;
}

export type PreviewControls = RestartingControls & SimulationControls;

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

const DEFAULT_BACKGROUND_MS = 61_000;

/** The app is killed first, because it would overwrite the changes from the state in its memory. */
async function restartAfter(changeStorage?: () => Promise<void>): Promise<void> {
  isAppRunning.setSnapshot(false);
  try {
    await changeStorage?.();
  } finally {
    location.replace('/');
  }
}

/** Opens the app's stores without the simulated delay and write failures. */
function openStoresDirectly(): Promise<Stores> {
  return openStores({ ...standInDeviceServices, storage: indexedDbStorage });
}

async function storeRecords(records: RecordSet, options: StoredOptions = {}): Promise<void> {
  await eraseStorage();
  const { settingsStore, recordStore } = await openStoresDirectly();
  // Records without settings count as damage, so the settings are written first.
  await settingsStore.settings.update({ disclaimerAccepted: true, ...options.settings });
  await settingsStore.preferences.update(options.preferences ?? {});
  await recordStore.replaceAll(records);
}

function loadRecords(records: RecordSet, options?: StoredOptions): Promise<void> {
  return restartAfter(() => storeRecords(records, options));
}

function getToday() {
  return clock.toLocalTime(clock.now()).date;
}

async function launchApp({ now, records, damage, ...options }: LaunchOptions): Promise<void> {
  advanceClock(now - clock.now());
  if (records) {
    await storeRecords(
      'patients' in records ? records : generateRecords({ ...records, today: getToday() }),
      options,
    );
  } else {
    await eraseStorage();
  }
  if (damage) await damageStorage(indexedDbStorage, damage);
  updateSimulation({ isLaunchDeferred: false });
  isAppRunning.setSnapshot(true);
}

export const previewControls: PreviewControls = {
  loadSamples: (options) => loadRecords(generateRecords({ today: getToday() }), options),
  loadGenerated: (generatorOptions, options) =>
    loadRecords(generateRecords({ ...generatorOptions, today: getToday() }), options),
  damageStorage: (damage = 'patients') =>
    restartAfter(() => damageStorage(indexedDbStorage, damage)),
  eraseEverything: () => restartAfter(eraseStorage),
  restartApp: () => restartAfter(),

  launchApp,
  setAuthenticationResult: async (result) => updateSimulation({ authenticationResult: result }),
  setRejectsReads: async (rejectsReads) => updateSimulation({ rejectsReads }),
  setRejectsWrites: async (rejectsWrites) => updateSimulation({ rejectsWrites }),
  setStorageDelay: async (milliseconds) => updateSimulation({ storageDelay: milliseconds }),
  suspendStorage: async (allowedCallCount = 0) => suspendStorage(allowedCallCount),
  goToBackground: (milliseconds = DEFAULT_BACKGROUND_MS) => goToBackground(milliseconds),
};
