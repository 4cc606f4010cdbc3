import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { type CalendarDate, getMonthStart } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { joinParts } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { PatientRow } from '../patients/PatientRow';
import { getDueEntries } from '../records/followUp';
import { usePatientIndex } from '../records/RecordStoreContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Button } from '../ui/Button';
import { EmptyCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen, ScreenFooter, ScreenHeader, ScreenTitle } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { TextButton } from '../ui/TextButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useListProps } from '../ui/useListProps';
import { MonthCalendar } from './MonthCalendar';
import { useMoveDay } from './useMoveDay';

export function ScheduleScreen() {
  const { schedule: strings, common } = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { entries } = usePatientIndex();
  const listProps = useListProps();
  const moveDay = useMoveDay();
  const { runTask } = useExclusiveTask();
  const [selectedDate, setSelectedDate] = useState(today);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [isMoveRequested, setIsMoveRequested] = useState(false);

  const dueEntries = getDueEntries(entries, selectedDate);
  // The target of a move is chosen on the grid, which shows how full each day is.
  const isChoosingTarget = isMoveRequested && dueEntries.length > 0;
  const instruction = strings.chooseTarget(dueEntries.length, formatDate(selectedDate, 'weekday'));
  useAnnouncement(isChoosingTarget ? instruction : undefined);

  function showDate(date: CalendarDate) {
    setSelectedDate(date);
    setMonthStart(getMonthStart(date));
    setIsMoveRequested(false);
  }

  async function handleDayPress(date: CalendarDate) {
    const isMove = isChoosingTarget && date !== selectedDate;
    if (!isMove || (await moveDay(selectedDate, date))) showDate(date);
  }

  const header = (
    <View className="gap-3 pt-1">
      <ScreenTitle>{strings.title}</ScreenTitle>
      <View className="gap-1">
        <MonthCalendar
          monthStart={monthStart}
          selectedDate={selectedDate}
          onChangeMonth={setMonthStart}
          onSelectDate={(date) => runTask(() => handleDayPress(date))}
        />
        <SectionHeading
          title={joinParts([
            formatDate(selectedDate, 'long'),
            dueEntries.length > 0 && common.formatCount(dueEntries.length),
          ])}
          action={
            <View className="min-h-11 shrink">
              {dueEntries.length > 0 && !isChoosingTarget && (
                <TextButton label={strings.moveDay} onPress={() => setIsMoveRequested(true)} />
              )}
            </View>
          }
        />
      </View>
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        action={
          <Button
            label={common.today}
            variant="secondary"
            size="small"
            onPress={() => showDate(today)}
          />
        }
      />
      <FlatList
        {...listProps}
        data={dueEntries}
        keyExtractor={(entry) => entry.patient.id}
        renderItem={({ item, index }) => (
          <PatientRow entry={item} isFirst={index === 0} isLast={index === dueEntries.length - 1} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyCard text={strings.nobodyDue} />}
      />
      {isChoosingTarget && (
        <ScreenFooter>
          <Notice
            icon={CalendarClock}
            tone="primary"
            text={instruction}
            accessory={
              <IconButton
                isBorderless
                icon={X}
                color="primary"
                label={common.cancel}
                onPress={() => setIsMoveRequested(false)}
              />
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
