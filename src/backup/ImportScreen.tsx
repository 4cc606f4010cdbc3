import { useNavigation } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';

import { useStrings } from '../i18n/I18nContext';
import { useLastDefined } from '../state/useLastDefined';
import { useObservable } from '../state/useObservable';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody, ScreenHeader } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { useImportSession } from './ImportSessionContext';
import { describeRejection } from './importText';
import type { RejectionCause } from './readBackup';
import { useStartImport } from './useStartImport';

export function ImportScreen() {
  const strings = useStrings().import;
  const navigation = useNavigation();
  const importSession = useImportSession();
  const currentState = useObservable(importSession.state);
  const state = useLastDefined(currentState.step === 'idle' ? undefined : currentState);

  // Leaving ends the import. The lock unmounts the screen without this event, so it does not.
  useEffect(
    () => navigation.addListener('beforeRemove', importSession.discard),
    [navigation, importSession],
  );

  return (
    <Screen>
      <ScreenHeader />
      {!state && <NoFile />}
      {state?.step === 'reading' && (
        <ImportProgress title={strings.checking} progress={state.progress} />
      )}
      {state?.step === 'rejected' && <Rejection cause={state.cause} />}
      {state && 'backup' in state && (
        <ImportPreview backup={state.backup} isImporting={state.step === 'importing'} />
      )}
    </Screen>
  );
}

function NoFile() {
  const strings = useStrings().import;
  const startImport = useStartImport();

  return (
    <ScreenBody>
      <EmptyState icon={FileText} title={strings.noFileTitle}>
        <Button label={strings.chooseFile} size="small" onPress={startImport} />
      </EmptyState>
    </ScreenBody>
  );
}

function Rejection({ cause }: { cause: RejectionCause }) {
  const strings = useStrings();
  const startImport = useStartImport();
  const text = `${describeRejection(cause, strings)}\n${strings.import.dataUnchanged}`;
  useAnnouncement(`${strings.import.invalid}. ${text}`);

  return (
    <ScreenBody>
      <EmptyState icon={FileX} tone="danger" title={strings.import.invalid} text={text}>
        <Button label={strings.import.chooseAnother} size="small" onPress={startImport} />
      </EmptyState>
    </ScreenBody>
  );
}
