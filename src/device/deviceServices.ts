import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CalendarDate } from '../dates/calendarDate';
import type { LocalTime } from '../dates/localTime';

/** A key-value store. Every method rejects on failure, and accepts an empty array. */
export interface Storage {
  get(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  getAllKeys(): Promise<readonly string[]>;
  set(key: string, value: string): Promise<void>;
  /** Not atomic: after a failure, any subset of `entries` may be stored. */
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** A file outside `Storage`, without patient data, that tells a lost store from a fresh install. */
export interface StorageMarker {
  exists(): Promise<boolean>;
  /** Does nothing when the marker exists. */
  create(): Promise<void>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Authenticator {
  /** Resolves false only when the device has neither biometrics nor a passcode. Can reject. */
  hasCredential(): Promise<boolean>;
  /** Shows the system prompt, with the passcode as fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface BackupFileWriter {
  /** Appends `text` as UTF-8 and returns the number of bytes written. */
  append(text: string): number;
  /** Closes the file and opens the share sheet. Resolves alike when the user cancels the sheet. */
  share(dialogTitle: string): Promise<void>;
  /** Closes and deletes the file. Never throws. */
  discard(): void;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's copy of the file, never the user's original. Never throws. */
  discard(): void;
}

export interface BackupFiles {
  createExport(fileName: string): BackupFileWriter;
  /** Resolves null when the user cancels the chooser. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the plaintext files that the platform no longer needs at `event`. Never throws. */
  deleteTemporaryFiles(event: 'launch' | 'foreground' | 'lock'): void;
}

export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can set it backwards. */
  now(): number;
  /** Milliseconds from an arbitrary origin. Never decreases, but may pause while the device sleeps. */
  getMonotonicTime(): number;
  toLocalTime(instant: number): LocalTime;
}

/** Everything that differs between a phone, the browser preview and the tests. */
export interface DeviceServices {
  storage: Storage;
  storageMarker: StorageMarker;
  authenticator: Authenticator;
  /** While mounted, blocks screen capture and hides the app in the app switcher. */
  ScreenProtection: ComponentType;
  backupFiles: BackupFiles;
  /** Shows the platform's date picker while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  appLifecycle: AppLifecycle;
  clock: Clock;
  /** Makes system views, such as the keyboard and the date picker, follow the app's appearance. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Has the screen reader speak `message` after what it is speaking now. */
  announce(message: string): void;
  /** Moves the screen reader's focus to `view`. */
  moveAccessibilityFocus(view: View): void;
  /** Returns the device's BCP 47 locale, such as `en-GB`. */
  getLocale(): string;
  /** Returns a random UUID. */
  generateId(): string;
}
