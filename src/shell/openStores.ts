import type { DeviceServices } from '../device/deviceServices';
import { isNewPatientDraft } from '../drafts/draft';
import { openDraftStore } from '../drafts/draftStore';
import { findEntry } from '../records/patientIndex';
import { openRecordStore } from '../records/recordStore';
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
  const stores = { database, settingsStore, draftStore, recordStore };

  if (database.status.getSnapshot() === 'ready') {
    // An editor can put a draft just after the commit that deleted its patient.
    const index = recordStore.index.getSnapshot();
    for (const draft of draftStore.drafts.getSnapshot()) {
      if (!isNewPatientDraft(draft) && !findEntry(index, draft.patientId)) {
        await draftStore.discardDraft(draft.recordId);
      }
    }
  }

  return { ...stores, recovery: createRecovery(stores) };
}
