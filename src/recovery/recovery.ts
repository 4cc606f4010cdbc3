import { type Draft, isObsoleteDraft, type RecordLookup } from '../drafts/draft';
import type { DraftStore } from '../drafts/draftStore';
import { type RecordSet, salvageRecordSet } from '../records/recordSet';
import type { RecordStore } from '../records/recordStore';
import { keepNewestById } from '../records/versioning';
import type { SettingsStore } from '../settings-store/settingsStore';
import type { Database } from '../storage/database';

export interface Recovery {
  /** Returns the records that can still be read. Writes and removes nothing. */
  findReadableRecords(): Promise<RecordSet>;
  /** Commits `records`, with the settings and the readable drafts, and ends the block on writes. */
  keepRecords(records: RecordSet): Promise<void>;
}

interface RecoveryStores {
  database: Database;
  recordStore: RecordStore;
  settingsStore: SettingsStore;
  draftStore: DraftStore;
}

export function createRecovery(stores: RecoveryStores): Recovery {
  const { database, recordStore, settingsStore, draftStore } = stores;

  return {
    async findReadableRecords() {
      const { patients, notes } = await salvageRecordSet(database);
      // After damage that happened since launch, memory can hold the only copy of a record.
      const loadedPatients = recordStore.index.getSnapshot().entries.map((entry) => entry.patient);
      const loadedNotes = [...recordStore.loadedNotes.getSnapshot().values()].flat();
      return {
        patients: keepNewestById([...loadedPatients, ...patients]),
        notes: keepNewestById([...loadedNotes, ...notes]),
      };
    },

    async keepRecords(records) {
      const keptRecords: RecordLookup = {
        hasPatient: (patientId) => records.patients.some(({ id }) => id === patientId),
        hasNote: (_patientId, noteId) => records.notes.some(({ id }) => id === noteId),
      };
      const isEditOfLostNote = ({ kind, patientId, recordId }: Draft) =>
        kind === 'note' && !keptRecords.hasNote(patientId, recordId);
      const drafts = (await draftStore.salvageDrafts())
        .filter((draft) => !isObsoleteDraft(draft, keptRecords))
        .map((draft) => (isEditOfLostNote(draft) ? { ...draft, isNewRecord: true } : draft));

      await database.rebuild(async (transaction, writeValue) => {
        await settingsStore.rebuild(writeValue);
        await recordStore.rebuild(transaction, records);
        await draftStore.rebuild(transaction, drafts);
      });
    },
  };
}
