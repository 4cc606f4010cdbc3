import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useStartImport } from '../backup/useStartImport';
import { useStrings } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { routes } from '../ui/routes';
import type { PatientQuery } from './usePatientQuery';

export function ListEmptyState({ query }: { query: PatientQuery }) {
  const { hasPatients, searchText, matches, clearFilters } = query;
  const strings = useStrings().list;
  const startImport = useStartImport();

  if (!hasPatients) {
    return (
      <EmptyState icon={UserPlus} title={strings.emptyTitle} text={strings.emptyText}>
        <Button
          label={strings.restoreBackup}
          icon={Download}
          variant="secondary"
          size="small"
          onPress={startImport}
        />
      </EmptyState>
    );
  }

  // With a match under another chip, adding the name would duplicate that patient.
  const isUnknownName = matches.all.length === 0;

  return (
    <EmptyState
      icon={SearchX}
      title={strings.noMatchesTitle}
      text={isUnknownName ? strings.noSearchMatchesText : strings.noFilterMatchesText}
    >
      {isUnknownName && (
        <Button
          label={strings.addNamed(searchText)}
          icon={Plus}
          size="small"
          className="max-w-full"
          onPress={() =>
            router.navigate({ pathname: routes.newPatient, params: { name: searchText } })
          }
        />
      )}
      <Button
        label={strings.clearFilters}
        variant="secondary"
        size="small"
        onPress={clearFilters}
      />
    </EmptyState>
  );
}
