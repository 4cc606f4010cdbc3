import type { CalendarDate } from '../dates/calendarDate';
import type { Clock } from '../device/deviceServices';
import type { Observable } from '../state/observable';
import type { Database } from '../storage/database';
import type { Transaction } from '../storage/transaction';
import { type ProgressListener, scaleProgress } from '../utilities/progress';
import { getNotePartitionName, PATIENTS_TABLE } from './partitions';
import type { PatientFields } from './patient';
import { createEntry } from './patientEntry';
import { createIndex, type PatientIndex } from './patientIndex';
import { cacheNotes, createRecordCache } from './recordCache';
import { createRecordEditor, type RecordEditor } from './recordEditor';
import {
  createRecordSource,
  readRecordSet,
  type RecordSet,
  type RecordSource,
  writeRecordSet,
} from './recordSet';
import type { FollowUpChange } from './undo';
import { buildNote, type VisitNote, type VisitNoteFields } from './visitNote';
import * as operations from './recordOperations';

export type FollowUpFields = Partial<Pick<PatientFields, 'nextFollowUp' | 'status'>>;

/** Removes the drafts that `isObsolete` selects, as part of `transaction`. */
export type DraftRemover = (
  transaction: Transaction,
  isObsolete: (draft: { recordId: string; patientId: string }) => boolean,
) => Promise<void>;

/**
 * Patients and visit notes. Each change is one commit, computed from the current data inside it.
 * Memory changes only after the commit succeeds, and a failed commit rejects.
 */
export interface RecordStore {
  index: Observable<PatientIndex>;
  /**
   * The notes of the patients loaded so far, newest first, by patient id. An edit keeps them
   * current, and an import or a rebuild empties the map.
   */
  loadedNotes: Observable<ReadonlyMap<string, readonly VisitNote[]>>;
  loadNotes(patientId: string): Promise<void>;

  addPatient(patientId: string, fields: PatientFields): Promise<void>;
  editPatient(patientId: string, changes: Partial<PatientFields>): Promise<FollowUpChange[]>;
  deletePatient(patientId: string): Promise<void>;
  saveNote(fields: VisitNoteFields, followUp?: FollowUpFields): Promise<FollowUpChange[]>;
  deleteNote(patientId: string, noteId: string): Promise<void>;

  /** A quick action. Unlike `editPatient`, it keeps the patient's draft. */
  setFollowUp(patientId: string, followUp: FollowUpFields): Promise<FollowUpChange[]>;
  rebookMissedVisit(note: VisitNoteFields, followUp: FollowUpFields): Promise<FollowUpChange[]>;
  rescheduleDay(sourceDate: CalendarDate, targetDate: CalendarDate): Promise<FollowUpChange[]>;
  /** Resolves the number of `changes` that were reverted. */
  undo(changes: readonly FollowUpChange[]): Promise<number>;

  /**
   * Runs `task` on one consistent state of all records. No write starts until it settles, so `task`
   * must not await one, not even of the settings.
   */
  readAll<Result>(
    task: (source: RecordSource, dataVersion: string | null) => Promise<Result>,
  ): Promise<Result>;
  /** Stores `records` in place of all records, and removes every draft. */
  replaceAll(records: RecordSet, onProgress?: ProgressListener): Promise<void>;
  /** Stores the `records` that `update` returns for the current ones, unless they are null. */
  updateAll<Result>(
    update: (current: RecordSet) => { records: RecordSet | null; result: Result },
    onProgress?: ProgressListener,
  ): Promise<Result>;
  /** Writes `records` as part of the rebuild of a damaged database. */
  rebuild(transaction: Transaction, records: RecordSet): Promise<void>;
}

/** The share of a merge's progress that reading the current notes takes. */
const READ_PROGRESS_FRACTION = 0.4;

/** Reads the patients and no notes. A read failure sets the database's status. */
export async function openRecordStore(
  database: Database,
  clock: Pick<Clock, 'now'>,
  removeDrafts: DraftRemover,
): Promise<RecordStore> {
  const cache = createRecordCache(await readIndex(database));

  function commitEdit<Result>(
    change: (editor: RecordEditor, now: number) => Result | Promise<Result>,
    shouldRemoveDraft?: Parameters<DraftRemover>[1],
  ): Promise<Result> {
    return database.commit(async (transaction) => {
      const editor = createRecordEditor(transaction, cache);
      const result = await change(editor, clock.now());
      await editor.writeChanges();
      if (shouldRemoveDraft) await removeDrafts(transaction, shouldRemoveDraft);
      return result;
    });
  }

  return {
    index: cache.index,
    loadedNotes: cache.notes,

    loadNotes: (patientId) =>
      database.read(async (reader) => {
        const partition = await reader.readPartition<VisitNote>(getNotePartitionName(patientId));
        cacheNotes(
          cache,
          patientId,
          partition.filter((note) => note.patientId === patientId),
        );
      }),

    addPatient: (patientId, fields) =>
      commitEdit(
        (editor, now) => operations.addPatient(editor, patientId, fields, now),
        (draft) => draft.recordId === patientId,
      ),

    editPatient: (patientId, changes) =>
      commitEdit(
        (editor, now) => operations.updatePatient(editor, patientId, changes, now),
        (draft) => draft.recordId === patientId,
      ),

    deletePatient: (patientId) =>
      commitEdit(
        (editor) => operations.deletePatient(editor, patientId),
        (draft) => draft.patientId === patientId,
      ),

    saveNote: (fields, followUp = {}) =>
      commitEdit(
        async (editor, now) => {
          await operations.putNote(editor, fields, now);
          return operations.updatePatient(editor, fields.patientId, followUp, now);
        },
        (draft) => draft.recordId === fields.id,
      ),

    deleteNote: (patientId, noteId) =>
      commitEdit(
        (editor) => operations.deleteNote(editor, patientId, noteId),
        (draft) => draft.recordId === noteId,
      ),

    setFollowUp: (patientId, followUp) =>
      commitEdit((editor, now) => operations.updatePatient(editor, patientId, followUp, now)),

    rebookMissedVisit: (note, followUp) =>
      commitEdit(async (editor, now) => {
        await operations.putNote(editor, note, now);
        const missedVisitNote = buildNote(note, now);
        const changes = operations.updatePatient(editor, note.patientId, followUp, now);
        return changes.map((change) => ({ ...change, missedVisitNote }));
      }),

    rescheduleDay: (sourceDate, targetDate) =>
      commitEdit((editor, now) => operations.rescheduleDay(editor, sourceDate, targetDate, now)),

    undo: (changes) =>
      commitEdit(async (editor, now) => {
        let revertedCount = 0;
        for (const change of changes) {
          if (await operations.undoChange(editor, change, now)) revertedCount++;
        }
        return revertedCount;
      }),

    readAll: (task) =>
      database.read((reader) => task(createRecordSource(reader, cache), reader.dataVersion)),

    replaceAll: (records, onProgress) =>
      database.commit(async (transaction) => {
        await writeRecordSet(transaction, cache, records, onProgress);
        await removeDrafts(transaction, () => true);
      }),

    updateAll: (update, onProgress) =>
      database.commit(async (transaction) => {
        const source = createRecordSource(transaction, cache);
        const current = await readRecordSet(
          source,
          scaleProgress(onProgress, 0, READ_PROGRESS_FRACTION),
        );
        const { records, result } = update(current);
        if (records) {
          await writeRecordSet(
            transaction,
            cache,
            records,
            scaleProgress(onProgress, READ_PROGRESS_FRACTION, 1),
          );
        }
        return result;
      }),

    rebuild: (transaction, records) => writeRecordSet(transaction, cache, records),
  };
}

function readIndex(database: Database): Promise<PatientIndex> {
  return database
    .read(async (reader) =>
      createIndex(await reader.readTable(PATIENTS_TABLE, createEntry), reader.dataVersion),
    )
    .catch(() => createIndex(new Map(), null));
}
