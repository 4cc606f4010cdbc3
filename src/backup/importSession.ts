import type { CalendarDate } from '../dates/calendarDate';
import type { PickedFile } from '../device/deviceServices';
import type { RecordStore } from '../records/recordStore';
import type { SettingsStore } from '../settings-store/settingsStore';
import { createObservable, type Observable } from '../state/observable';
import { ignoreError } from '../utilities/ignoreError';
import {
  createYieldingListener,
  type ProgressListener,
  yieldToEventLoop,
} from '../utilities/progress';
import { importBackup } from './importBackup';
import type { ImportMode, ImportSummary } from './importPlan';
import { type Backup, InvalidBackupError, readBackup, type RejectionCause } from './readBackup';

export type ImportState =
  | { step: 'idle' }
  | { step: 'reading'; progress: Observable<number> }
  | { step: 'rejected'; cause: RejectionCause }
  | { step: 'ready' | 'importing'; backup: Backup };

/** The import in progress. It lives above the lock, because the app can lock while the chooser is open. */
export interface ImportSession {
  state: Observable<ImportState>;
  completedCount: Observable<number>;
  /** Never rejects: a bad file sets the step to `rejected`. */
  readFile(file: PickedFile, today: CalendarDate): Promise<void>;
  /** After a failure, the step is `ready` again. */
  applyBackup(
    backup: Backup,
    mode: ImportMode,
    onProgress: ProgressListener,
  ): Promise<ImportSummary>;
  discard(): void;
}

const IDLE_STATE: ImportState = { step: 'idle' };

export function createImportSession(
  recordStore: RecordStore,
  { preferences }: SettingsStore,
): ImportSession {
  const state = createObservable<ImportState>(IDLE_STATE);
  const completedCount = createObservable(0);

  /** Does nothing when a discard or another file has replaced `expectedState` in the meantime. */
  function replaceState(expectedState: ImportState, nextState: ImportState) {
    if (state.getSnapshot() === expectedState) state.setSnapshot(nextState);
  }

  return {
    state,
    completedCount,

    async readFile(file, today) {
      const progress = createObservable(0);
      const readingState: ImportState = { step: 'reading', progress };
      state.setSnapshot(readingState);
      // Lets the spinner appear before `JSON.parse` blocks.
      await yieldToEventLoop();

      const nextState = await readBackup(
        file,
        today,
        createYieldingListener(progress.setSnapshot),
      ).then(
        (backup): ImportState => ({ step: 'ready', backup }),
        (error: unknown): ImportState => ({
          step: 'rejected',
          cause:
            error instanceof InvalidBackupError ? error.rejectionCause : { type: 'unreadable' },
        }),
      );
      replaceState(readingState, nextState);
    },

    async applyBackup(backup, mode, onProgress) {
      const importingState: ImportState = { step: 'importing', backup };
      state.setSnapshot(importingState);
      try {
        const summary = await importBackup(recordStore, backup, mode, onProgress);
        await preferences.update({ initialFilter: 'all' }).catch(ignoreError);
        replaceState(importingState, IDLE_STATE);
        completedCount.setSnapshot(completedCount.getSnapshot() + 1);
        return summary;
      } catch (error) {
        replaceState(importingState, { step: 'ready', backup });
        throw error;
      }
    },

    discard() {
      if (state.getSnapshot().step !== 'importing') state.setSnapshot(IDLE_STATE);
    },
  };
}
