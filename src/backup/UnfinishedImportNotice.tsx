import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';

import { useStrings } from '../i18n/I18nContext';
import { useObservable } from '../state/useObservable';
import { Notice } from '../ui/Notice';
import { routes } from '../ui/routes';
import { useImportSession } from './ImportSessionContext';

export function UnfinishedImportNotice() {
  const strings = useStrings();
  const importSession = useImportSession();
  const { step } = useObservable(importSession.state);

  if (step === 'importing') {
    return (
      <Notice
        icon={Download}
        tone="primary"
        text={strings.import.importing}
        detail={strings.common.keepOpen}
      />
    );
  }

  return (
    <Notice
      icon={Download}
      tone="primary"
      text={strings.import.unfinished}
      actions={[
        { label: strings.drafts.resume, onPress: () => router.navigate(routes.import) },
        { label: strings.drafts.discard, onPress: importSession.discard },
      ]}
    />
  );
}
