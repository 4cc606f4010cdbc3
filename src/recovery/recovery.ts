import { isNewPatientDraft } from '../drafts/draft';
import type { DraftStore } from '../drafts/draftStore';
import { type RecordSet, salvageRecordSet } from '../records/recordSet';
import type { RecordStore } from '../records/recordStore';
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
    findReadableRecords: () => salvageRecordSet(database),

    async keepRecords(records) {
      const patientIds = new Set(records.patients.map((patient) => patient.id));
      const drafts = (await draftStore.salvageDrafts()).filter(
        (draft) => isNewPatientDraft(draft) || patientIds.has(draft.patientId),
      );

      await database.rebuild(async (transaction, writeValue) => {
        await settingsStore.rebuild(writeValue);
        await recordStore.rebuild(transaction, records);
        await draftStore.rebuild(transaction, drafts);
      });
    },
  };
}
