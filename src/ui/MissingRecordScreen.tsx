import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';

import { useStrings } from '../i18n/I18nContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { routes } from './routes';
import { Screen, ScreenBody, ScreenHeader } from './Screen';

export function MissingRecordScreen() {
  const strings = useStrings().patient;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState icon={FileQuestionMark} title={strings.missingTitle} text={strings.missingText}>
          <Button
            label={strings.backToList}
            variant="secondary"
            size="small"
            onPress={() => router.dismissTo(routes.list)}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
