import type { DraftRemover } from '../records/recordStore';
import { createObservable, type Observable } from '../state/observable';
import type { Database } from '../storage/database';
import type { Transaction } from '../storage/transaction';
import { haveSameItems } from '../utilities/haveSameItems';
import { type Draft, draftSchema } from './draft';

const DRAFTS_TABLE = 'drafts';
const DRAFTS_PARTITION = `${DRAFTS_TABLE}/0`;

/** While the user types, drafts are written at most this often. */
const WRITE_INTERVAL_MS = 500;

export type DraftWriteStatus = 'written' | 'pending' | 'failed';

/**
 * Unsaved editor contents. Unlike records, they change in memory first, so they survive the lock
 * even when writes fail. They are a partition of the database, so the commit that saves or deletes
 * a record removes its draft atomically.
 */
export interface DraftStore {
  /** Most recently edited first. */
  drafts: Observable<readonly Draft[]>;
  writeStatus: Observable<DraftWriteStatus>;
  putDraft(draft: Draft): void;
  discardDraft(recordId: string): Promise<void>;
  /** Writes pending changes now. Never rejects: a failure sets `writeStatus`. */
  flush(): Promise<void>;
  removeDrafts: DraftRemover;
  /** Returns the drafts in memory, and those that a damaged database can still read. */
  salvageDrafts(): Promise<Draft[]>;
  /** Writes `drafts` as part of the rebuild of a damaged database. */
  rebuild(transaction: Transaction, drafts: readonly Draft[]): Promise<void>;
}

/** A read failure sets the database's status. */
export async function openDraftStore(database: Database): Promise<DraftStore> {
  let storedDrafts: readonly Draft[] = await database
    .read((reader) => reader.readTable(DRAFTS_TABLE, (row) => draftSchema.parse(row)))
    .then((partitions) => partitions.get(DRAFTS_PARTITION) ?? [])
    .catch(() => []);
  const drafts = createObservable(storedDrafts);
  const writeStatus = createObservable<DraftWriteStatus>('written');
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const excludeRecord = (recordId: string) =>
    drafts.getSnapshot().filter((draft) => draft.recordId !== recordId);

  async function writeDrafts(transaction: Transaction, nextDrafts: readonly Draft[]) {
    await transaction.writePartition(DRAFTS_PARTITION, nextDrafts);
    transaction.onCommit(() => {
      storedDrafts = nextDrafts;
    });
  }

  function markWrittenIfStored() {
    if (haveSameItems(storedDrafts, drafts.getSnapshot())) writeStatus.setSnapshot('written');
  }

  async function flush() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    if (writeStatus.getSnapshot() === 'written') return;

    try {
      await database.commit((transaction) => writeDrafts(transaction, drafts.getSnapshot()));
      markWrittenIfStored();
    } catch {
      writeStatus.setSnapshot('failed');
    }
  }

  function setDrafts(nextDrafts: readonly Draft[]) {
    drafts.setSnapshot(nextDrafts);
    if (writeStatus.getSnapshot() === 'written') writeStatus.setSnapshot('pending');
    writeTimer ??= setTimeout(flush, WRITE_INTERVAL_MS);
  }

  return {
    drafts,
    writeStatus,
    flush,

    putDraft: (draft) => setDrafts([draft, ...excludeRecord(draft.recordId)]),

    async discardDraft(recordId) {
      const otherDrafts = excludeRecord(recordId);
      if (otherDrafts.length === drafts.getSnapshot().length) return;
      setDrafts(otherDrafts);
      await flush();
    },

    async removeDrafts(transaction, isObsolete) {
      const excludeObsolete = (list: readonly Draft[]) =>
        list.filter((draft) => !isObsolete(draft));

      if (storedDrafts.some(isObsolete)) {
        await writeDrafts(transaction, excludeObsolete(storedDrafts));
      }
      // The user can type while the commit runs, so memory is filtered when it ends.
      transaction.onCommit(() => {
        if (drafts.getSnapshot().some(isObsolete)) {
          drafts.setSnapshot(excludeObsolete(drafts.getSnapshot()));
        }
        markWrittenIfStored();
      });
    },

    async salvageDrafts() {
      const readableDrafts = await database.salvageRows(DRAFTS_TABLE, draftSchema);
      readableDrafts.sort((draft, otherDraft) => otherDraft.editedAt - draft.editedAt);
      const newestFirst = [...drafts.getSnapshot(), ...readableDrafts];
      return newestFirst.filter(
        (draft) => newestFirst.find(({ recordId }) => recordId === draft.recordId) === draft,
      );
    },

    async rebuild(transaction, nextDrafts) {
      await writeDrafts(transaction, nextDrafts);
      transaction.onCommit(() => {
        drafts.setSnapshot(nextDrafts);
        writeStatus.setSnapshot('written');
      });
    },
  };
}
