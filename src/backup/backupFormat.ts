import type { LocalTime } from '../dates/localTime';

export const BACKUP_FORMAT = 'followup-backup';
export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

export function getBackupFileName({ date, hour, minute }: LocalTime, isPartial: boolean): string {
  const pad = (value: number) => String(value).padStart(2, '0');
  const suffix = isPartial ? '-partial' : '';
  return `${BACKUP_FORMAT}-${date.replace(/-/g, '')}-${pad(hour)}${pad(minute)}${suffix}.json`;
}
