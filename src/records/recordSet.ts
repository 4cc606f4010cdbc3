import { z } from 'zod';

import type { Database } from '../storage/database';
import type { PartitionReader, Transaction } from '../storage/transaction';
import { groupBy } from '../utilities/groupBy';
import type { ProgressListener } from '../utilities/progress';
import {
  getNotePartitionName,
  getPatientPartitionName,
  NOTES_TABLE,
  PATIENTS_TABLE,
} from './partitions';
import { type Patient, patientSchema } from './patient';
import { createEntry, type PatientEntry, summarizeNotes, toStoredPatient } from './patientEntry';
import { createIndex } from './patientIndex';
import type { RecordCache } from './recordCache';
import { keepNewestById } from './versioning';
import { type VisitNote, visitNoteSchema } from './visitNote';

/** All records at once, with unique ids. A note's patient can be absent after a recovery. */
export interface RecordSet {
  patients: readonly Patient[];
  notes: readonly VisitNote[];
}

/** All records, with the notes in batches so that they are never all in memory. */
export interface RecordSource {
  patients: readonly Patient[];
  noteBatchCount: number;
  readNoteBatch(batchIndex: number): Promise<readonly VisitNote[]>;
}

export function createRecordSource(reader: PartitionReader, cache: RecordCache): RecordSource {
  const partitionNames = reader.getPartitionNames(NOTES_TABLE);
  return {
    patients: cache.index.getSnapshot().entries.map((entry) => entry.patient),
    noteBatchCount: partitionNames.length,
    readNoteBatch: (batchIndex) => reader.readPartition(partitionNames[batchIndex] ?? ''),
  };
}

export async function readRecordSet(
  source: RecordSource,
  onProgress?: ProgressListener,
): Promise<RecordSet> {
  const noteBatches = [];
  for (let batchIndex = 0; batchIndex < source.noteBatchCount; batchIndex++) {
    noteBatches.push(await source.readNoteBatch(batchIndex));
    await onProgress?.((batchIndex + 1) / source.noteBatchCount);
  }
  return { patients: source.patients, notes: noteBatches.flat() };
}

/** Makes `records` the whole content of both tables. */
export async function writeRecordSet(
  transaction: Transaction,
  cache: RecordCache,
  records: RecordSet,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const tableName of [PATIENTS_TABLE, NOTES_TABLE]) {
    for (const name of transaction.getPartitionNames(tableName)) {
      await transaction.writePartition(name, []);
    }
  }

  const notesByPatientId = groupBy(records.notes, (note) => note.patientId);
  const notePartitions = groupBy(notesByPatientId, ([patientId]) =>
    getNotePartitionName(patientId),
  );
  const patientPartitions = groupBy(records.patients, ({ id }) => getPatientPartitionName(id));
  const partitionCount = notePartitions.size + patientPartitions.size;
  let writtenCount = 0;

  async function writePartition(name: string, rows: unknown[]) {
    await transaction.writePartition(name, rows);
    await onProgress?.(++writtenCount / partitionCount);
  }

  for (const [name, groups] of notePartitions) {
    await writePartition(
      name,
      groups.flatMap(([, notes]) => notes),
    );
  }

  const entryPartitions = new Map<string, PatientEntry[]>();
  for (const [name, patients] of patientPartitions) {
    const entries = patients.map((patient) =>
      createEntry({ patient, ...summarizeNotes(notesByPatientId.get(patient.id) ?? []) }),
    );
    entryPartitions.set(name, entries);
    await writePartition(name, entries.map(toStoredPatient));
  }

  const index = createIndex(entryPartitions, transaction.markDataChanged());
  transaction.onCommit(() => {
    cache.notes.setSnapshot(new Map());
    cache.index.setSnapshot(index);
  });
}

/** Returns the newest valid version of every record that a damaged database can still read. */
export async function salvageRecordSet(database: Database): Promise<RecordSet> {
  const storedPatientSchema = z.object({ patient: patientSchema });
  const storedPatients = await database.salvageRows(PATIENTS_TABLE, storedPatientSchema);
  return {
    patients: keepNewestById(storedPatients.map((row) => row.patient)),
    notes: keepNewestById(await database.salvageRows(NOTES_TABLE, visitNoteSchema)),
  };
}

const NOTE_BATCH_SIZE = 500;

export function toRecordSource({ patients, notes }: RecordSet): RecordSource {
  return {
    patients,
    noteBatchCount: Math.ceil(notes.length / NOTE_BATCH_SIZE),
    readNoteBatch: async (batchIndex) =>
      notes.slice(batchIndex * NOTE_BATCH_SIZE, (batchIndex + 1) * NOTE_BATCH_SIZE),
  };
}
