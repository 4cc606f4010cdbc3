import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useStrings } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../ui/Screen';

/** Shows nothing of the error, because it renders outside the lock and could quote patient data. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { recovery: strings, common } = useStrings();

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={strings.errorTitle}
          text={strings.errorText}
        />
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        <Button label={common.tryAgain} onPress={retry} />
      </ScreenFooter>
    </Screen>
  );
}
