import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { useImportSession } from '../backup/ImportSessionContext';
import { useToday } from '../device/TodayContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { usePatientIndex } from '../records/RecordStoreContext';
import { useObservable } from '../state/useObservable';
import { FloatingButton } from '../ui/FloatingButton';
import { IconButton } from '../ui/IconButton';
import { KeyboardSpacer } from '../ui/KeyboardSpacer';
import { routes } from '../ui/routes';
import { Screen, ScreenTitle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FilterChips } from './FilterChips';
import { ListEmptyState } from './ListEmptyState';
import { ListNotice } from './ListNotice';
import { PatientList } from './PatientList';
import { SearchField } from './SearchField';
import { usePatientQuery } from './usePatientQuery';

export function PatientListScreen() {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const importCount = useObservable(useImportSession().completedCount);
  const hasPatients = usePatientIndex().entries.length > 0;

  return (
    <Screen>
      <View className="flex-row items-center gap-2.5 px-5 pb-3 pt-2">
        <View className="flex-1">
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.4}>
            {formatDate(today, 'long')}
          </Text>
          <ScreenTitle>{strings.list.title}</ScreenTitle>
        </View>
        <IconButton
          icon={CalendarDays}
          label={strings.schedule.title}
          onPress={() => router.navigate(routes.schedule)}
        />
        <IconButton
          icon={Settings}
          label={strings.settings.title}
          onPress={() => router.navigate(routes.settings)}
        />
      </View>
      {/* The key resets the search and the chip after an import, and once no patient is left. */}
      <SearchableList key={`${importCount}-${hasPatients}`} />
      <FloatingButton
        icon={Plus}
        label={strings.list.addPatient}
        onPress={() => router.navigate(routes.newPatient)}
      />
    </Screen>
  );
}

function SearchableList() {
  const query = usePatientQuery();
  const { hasPatients, typedText, searchText, filter, matches } = query;

  return (
    <>
      {hasPatients && (
        <View className="gap-3 pb-2">
          <SearchField value={typedText} onChange={query.setTypedText} />
          <FilterChips matches={matches} filter={filter} onSelect={query.selectFilter} />
        </View>
      )}
      {/* A new key starts at the top, and renders one screen of rows before the rest. */}
      <PatientList
        key={`${filter}-${searchText}`}
        entries={matches[filter]}
        header={
          <View className="pt-1">
            <ListNotice query={query} />
          </View>
        }
        emptyState={<ListEmptyState query={query} />}
      />
      <KeyboardSpacer />
    </>
  );
}
