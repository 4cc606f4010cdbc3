import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';

import { useStrings } from '../i18n/I18nContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

export function NewerFormatScreen() {
  const strings = useStrings().recovery;

  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={CircleArrowUp} title={strings.newerTitle} text={strings.newerText} />
      </ScreenBody>
    </Screen>
  );
}
