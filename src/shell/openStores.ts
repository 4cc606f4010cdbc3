import type { DeviceServices } from '../device/deviceServices';
import { isObsoleteDraft, type RecordLookup } from '../drafts/draft';
import { type DraftStore, openDraftStore } from '../drafts/draftStore';
import { findEntry } from '../records/patientIndex';
import { openRecordStore, type RecordStore } from '../records/recordStore';
import { createRecovery } from '../recovery/recovery';
import { openSettingsStore } from '../settings-store/settingsStore';
import { type DatabaseServices, openDatabase } from '../storage/database';

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** Reads what launch needs. Never rejects: unreadable data sets `database.status`. */
export async function openStores(services: DatabaseServices & Pick<DeviceServices, 'clock'>) {
  const database = await openDatabase(services);
  const settingsStore = await openSettingsStore(database);
  const draftStore = await openDraftStore(database);
  const recordStore = await openRecordStore(database, services.clock, draftStore.removeDrafts);
  const loadedRecords = createRecordLookup(recordStore);

  if (database.status.getSnapshot() === 'ready') {
    for (const draft of draftStore.drafts.getSnapshot()) {
      if (isObsoleteDraft(draft, loadedRecords)) await draftStore.discardDraft(draft.recordId);
    }
  }

  const stores = {
    database,
    settingsStore,
    draftStore: ignoreObsoleteDrafts(draftStore, loadedRecords),
    recordStore,
  };
  return { ...stores, recovery: createRecovery(stores) };
}

/** Looks in memory only. Saving a note loads its patient's notes, so it finds a note just saved. */
function createRecordLookup({ index, loadedNotes }: RecordStore): RecordLookup {
  return {
    hasPatient: (patientId) => findEntry(index.getSnapshot(), patientId) !== undefined,
    hasNote: (patientId, noteId) =>
      (loadedNotes.getSnapshot().get(patientId) ?? []).some((note) => note.id === noteId),
  };
}

/** An editor can put a draft just after the commit that saved its record or deleted its patient. */
function ignoreObsoleteDrafts(draftStore: DraftStore, records: RecordLookup): DraftStore {
  return {
    ...draftStore,
    putDraft(draft) {
      if (!isObsoleteDraft(draft, records)) draftStore.putDraft(draft);
    },
  };
}
