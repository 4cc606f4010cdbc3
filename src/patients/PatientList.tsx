import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { useToday } from '../device/TodayContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import type { PatientEntry } from '../records/patientEntry';
import { SectionHeading } from '../ui/SectionHeading';
import { BOTTOM_ACTION_CLEARANCE } from '../ui/tokens';
import { useListProps } from '../ui/useListProps';
import { countGroupRows, type DateGroup, getDateGroup } from './dateGroups';
import { PatientRow } from './PatientRow';

interface PatientListProps {
  entries: readonly PatientEntry[];
  header: ReactElement;
  emptyState: ReactElement;
}

/** Virtualized patient rows under date headings. A row renders the heading of the group it starts. */
export function PatientList({ entries, header, emptyState }: PatientListProps) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const listProps = useListProps(BOTTOM_ACTION_CLEARANCE);

  function getGroupTitle(group: DateGroup) {
    if (group === 'beforeToday') return strings.list.beforeToday;
    if (group === 'noDate') return strings.followUp.noDate;
    return group === today ? strings.common.today : formatDate(group, 'long');
  }

  function renderRow({ item, index }: ListRenderItemInfo<PatientEntry>) {
    const group = getDateGroup(item, today);
    const isInGroup = (entry?: PatientEntry) =>
      entry !== undefined && getDateGroup(entry, today) === group;
    const isFirst = !isInGroup(entries[index - 1]);

    return (
      <>
        {isFirst && (
          <SectionHeading
            title={getGroupTitle(group)}
            count={countGroupRows(entries, index, group, today)}
          />
        )}
        <PatientRow entry={item} isFirst={isFirst} isLast={!isInGroup(entries[index + 1])} />
      </>
    );
  }

  return (
    <FlatList
      {...listProps}
      data={entries}
      keyExtractor={(entry) => entry.patient.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
