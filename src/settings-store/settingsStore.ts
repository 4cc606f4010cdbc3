import { getChangedFields } from '../records/versioning';
import { createObservable, type Observable } from '../state/observable';
import type { Database } from '../storage/database';
import type { ValueWriter } from '../storage/jsonValues';
import {
  DEFAULT_PREFERENCES,
  DEFAULT_SETTINGS,
  type Preferences,
  preferencesSchema,
  RESET_SETTINGS,
  type Settings,
  settingsSchema,
} from './settings';

const SETTINGS_KEY = 'settings';
const PREFERENCES_KEY = 'preferences';

export interface StoredValue<Value> extends Observable<Value> {
  /** Ignores undefined fields. Memory changes only after the write succeeds. */
  update(changes: Partial<Value>): Promise<void>;
}

export interface SettingsStore {
  settings: StoredValue<Settings>;
  preferences: StoredValue<Preferences>;
  /** Writes both values as part of the rebuild of a damaged database. */
  rebuild(writeValue: ValueWriter): Promise<void>;
}

/** A read failure sets the database's status, and gives the reset value. */
export async function openSettingsStore(database: Database): Promise<SettingsStore> {
  const initialSettings = await database
    .readRequiredValue(SETTINGS_KEY, settingsSchema)
    .catch(() => RESET_SETTINGS);
  const initialPreferences = await database
    .readValue(PREFERENCES_KEY, preferencesSchema)
    .catch(() => null);

  const settings = createStoredValue(database, SETTINGS_KEY, initialSettings ?? DEFAULT_SETTINGS);
  const preferences = createStoredValue(
    database,
    PREFERENCES_KEY,
    initialPreferences ?? DEFAULT_PREFERENCES,
  );

  // Records without settings mean damage at the next launch.
  database.beforeFirstCommit((writeValue) => writeValue(SETTINGS_KEY, settings.getSnapshot()));

  return {
    settings,
    preferences,
    async rebuild(writeValue) {
      await writeValue(SETTINGS_KEY, settings.getSnapshot());
      await writeValue(PREFERENCES_KEY, preferences.getSnapshot());
    },
  };
}

function createStoredValue<Value extends object>(
  database: Database,
  key: string,
  initialValue: Value,
): StoredValue<Value> {
  const { getSnapshot, setSnapshot, subscribe } = createObservable(initialValue);

  return {
    getSnapshot,
    subscribe,
    update: (changes) =>
      database.writeValues(async (writeValue) => {
        const value = { ...getSnapshot(), ...getChangedFields(getSnapshot(), changes) };
        await writeValue(key, value);
        setSnapshot(value);
      }),
  };
}
