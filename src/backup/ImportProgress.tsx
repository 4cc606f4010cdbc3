import { View } from 'react-native';

import type { Observable } from '../state/observable';
import { useObservable } from '../state/useObservable';
import { CenteredMessage } from '../ui/EmptyState';
import { ProgressBar, Spinner } from '../ui/Progress';
import { ScreenBody } from '../ui/Screen';

export function ImportProgress({
  title,
  progress,
}: {
  title: string;
  progress: Observable<number>;
}) {
  return (
    <ScreenBody>
      <CenteredMessage illustration={<Spinner size="large" />} title={title}>
        <View className="w-60">
          <ProgressBar label={title} fraction={useObservable(progress)} />
        </View>
      </CenteredMessage>
    </ScreenBody>
  );
}
