/** Converts epoch milliseconds to the ISO 8601 form that records store. */
export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}
