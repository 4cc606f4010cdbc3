import { z } from 'zod';

/** A UUID of any version. */
export const idSchema = z.guid();
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });

/** `maxLength` counts Unicode code points, as `countCharacters` does. */
export function createTextSchema(maxLength: number) {
  return z.string().max(maxLength);
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isNotBlank(text: string): boolean {
  return /\S/.test(text);
}
