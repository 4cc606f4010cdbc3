import { useMemo, useState } from 'react';

import { useToday } from '../device/TodayContext';
import { filterEntries, type PatientFilter } from '../records/filters';
import { usePatientIndex } from '../records/RecordStoreContext';
import { searchEntries } from '../records/search';
import { useSettingsStore } from '../settings-store/SettingsStoreContext';
import { useDebouncedValue } from '../state/useDebouncedValue';
import { ignoreError } from '../utilities/ignoreError';

const SEARCH_DELAY_MS = 200;

export type PatientQuery = ReturnType<typeof usePatientQuery>;

/** The list's search text and chip, and the patients that match them. */
export function usePatientQuery() {
  const { preferences } = useSettingsStore();
  const { entries } = usePatientIndex();
  const today = useToday();
  const [typedText, setTypedText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<PatientFilter>(
    preferences.getSnapshot().initialFilter,
  );

  // Clearing has no delay, so neither this render nor the next keystroke shows the old results.
  const isCleared = typedText === '';
  const debouncedText = useDebouncedValue(typedText, isCleared ? 0 : SEARCH_DELAY_MS);
  const searchText = isCleared ? '' : debouncedText.trim();
  const matches = useMemo(
    () => filterEntries(searchEntries(entries, searchText), today),
    [entries, searchText, today],
  );

  // Once the last patient without a date has one, the list returns to the Active chip.
  if (selectedFilter === 'noDate' && searchText === '' && matches.noDate.length === 0)
    setSelectedFilter('active');

  function selectFilter(filter: PatientFilter) {
    setSelectedFilter(filter);
    if (filter === 'all' || filter === 'active') {
      // Only the chip that the next launch opens on depends on this write.
      preferences.update({ initialFilter: filter }).catch(ignoreError);
    }
  }

  return {
    hasPatients: entries.length > 0,
    typedText,
    searchText,
    filter: selectedFilter,
    matches,
    setTypedText,
    selectFilter,
    clearFilters() {
      setTypedText('');
      selectFilter('all');
    },
  };
}
