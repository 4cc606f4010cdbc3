import { foldText } from './foldText';
import type { PatientEntry } from './patientEntry';

/** Returns the entries that contain every word of `searchText`, in their original order. */
export function searchEntries(
  entries: readonly PatientEntry[],
  searchText: string,
): readonly PatientEntry[] {
  return splitWords(foldText(searchText)).reduce(filterByWord, entries);
}

// On Hermes, this loop is faster than `filter` with a callback.
function filterByWord(entries: readonly PatientEntry[], word: string): readonly PatientEntry[] {
  const matches = [];
  for (const entry of entries) {
    if (entry.searchKey.includes(word)) matches.push(entry);
  }
  return matches;
}

export function splitWords(text: string): string[] {
  return text.split(/[\s,]+/).filter((word) => word !== '');
}
