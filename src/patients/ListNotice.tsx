import { useIsFocused } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore } from 'react';

import { BackupReminderNotice, useIsBackupReminderDue } from '../backup/BackupReminderNotice';
import { useImportSession } from '../backup/ImportSessionContext';
import { UnfinishedImportNotice } from '../backup/UnfinishedImportNotice';
import { DraftNotice } from '../drafts/DraftNotice';
import { useDraftStore } from '../drafts/DraftStoreContext';
import { useStrings } from '../i18n/I18nContext';
import { LockOfferNotice, useCanOfferLock } from '../lock/LockOfferNotice';
import { getFilteredOutMatches } from '../records/filters';
import { useObservable } from '../state/useObservable';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import type { PatientQuery } from './usePatientQuery';

/** The one notice above the rows. What the user is looking for comes before anything else. */
export function ListNotice({ query }: { query: PatientQuery }) {
  const { hasPatients, searchText, filter, matches, selectFilter } = query;
  const strings = useStrings().list;
  const draft = useLatestDraft();
  const importSession = useImportSession();
  const hasUnfinishedImport = useObservable(importSession.state).step !== 'idle';
  const hasImported = useObservable(importSession.completedCount) > 0;
  const canOfferLock = useCanOfferLock();
  const isBackupReminderDue = useIsBackupReminderDue();

  if (searchText !== '') {
    const { filteredOutCount, otherFilter } = getFilteredOutMatches(matches, filter);
    if (filteredOutCount === 0) return null;
    const text = strings.moreMatches(filteredOutCount, strings.filters[otherFilter]);
    return (
      <Notice icon={Search} tone="primary" text={text} onPress={() => selectFilter(otherFilter)} />
    );
  }

  if (filter === 'noDate') {
    const closeButton = (
      <IconButton
        isBorderless
        icon={X}
        color="warning"
        label={strings.showAllActive}
        onPress={() => selectFilter('active')}
      />
    );
    return (
      <Notice
        icon={CalendarOff}
        tone="warning"
        text={strings.showingNoDate}
        accessory={closeButton}
      />
    );
  }

  if (draft) return <DraftNotice draft={draft} />;
  if (hasUnfinishedImport) return <UnfinishedImportNotice />;
  if (hasImported && canOfferLock) return <LockOfferNotice />;
  if (isBackupReminderDue && hasPatients) return <BackupReminderNotice />;
  if (matches.noDate.length === 0) return null;

  const text = strings.noDateNotice(matches.noDate.length);
  return (
    <Notice icon={CalendarOff} tone="warning" text={text} onPress={() => selectFilter('noDate')} />
  );
}

/** Returns nothing while an editor covers the list, so typing there renders nothing here. */
function useLatestDraft() {
  const { drafts } = useDraftStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(drafts.subscribe, () =>
    isFocused ? drafts.getSnapshot()[0] : undefined,
  );
}
