import { toTimestamp } from '../dates/timestamp';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

/** Compares instants, because imported timestamps can have different offsets and precisions. */
export function isNewer(record: VersionedRecord, otherRecord: VersionedRecord): boolean {
  if (record.updatedAt === otherRecord.updatedAt) return false;
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}

/** Keeps the newest record of each id. The earlier one in `records` wins a tie. */
export function keepNewestById<Item extends VersionedRecord>(records: readonly Item[]): Item[] {
  const newestById = new Map<string, Item>();
  for (const record of records) {
    const otherRecord = newestById.get(record.id);
    if (!otherRecord || isNewer(record, otherRecord)) newestById.set(record.id, record);
  }
  return [...newestById.values()];
}

/** Returns the fields of `values` that differ from those of `baseValues`. */
export function getChangedFields<Values extends object>(
  baseValues: Values,
  values: Partial<Values>,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in values) {
    const value = values[field];
    if (value !== undefined && value !== baseValues[field]) changedFields[field] = value;
  }
  return changedFields;
}

/**
 * Returns `record` itself when `changes` changes nothing. Otherwise `updatedAt` advances, even when
 * the clock was set back, so that a merge prefers the changed record.
 */
export function applyChanges<Item extends VersionedRecord>(
  record: Item,
  changes: NoInfer<Partial<Item>>,
  now: number,
): Item {
  const changedFields = getChangedFields(record, changes);
  if (Object.keys(changedFields).length === 0) return record;

  const updatedAt = toTimestamp(Math.max(now, Date.parse(record.updatedAt) + 1));
  return { ...record, ...changedFields, updatedAt };
}
