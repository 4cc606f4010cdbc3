import { useStrings } from '../i18n/I18nContext';
import { createObservable, type Observable } from '../state/observable';
import { useObservable } from '../state/useObservable';
import {
  createYieldingListener,
  type ProgressListener,
  yieldToEventLoop,
} from '../utilities/progress';
import { Dialog } from './Dialog';
import { usePresentOverlay } from './OverlayContext';
import { ProgressBar } from './Progress';

/** Returns a function that runs a long task behind a dialog that cannot be closed. */
export function useProgressDialog() {
  const presentOverlay = usePresentOverlay();

  return async function runWithProgress<Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    const progress = createObservable(0);
    let closeDialog = () => {};
    presentOverlay((close) => {
      closeDialog = close;
      return <ProgressDialog title={title} progress={progress} />;
    });

    try {
      await yieldToEventLoop();
      return await task(createYieldingListener(progress.setSnapshot));
    } finally {
      closeDialog();
    }
  };
}

function ProgressDialog({ title, progress }: { title: string; progress: Observable<number> }) {
  const strings = useStrings();

  return (
    <Dialog title={title} text={strings.common.keepOpen}>
      <ProgressBar label={title} fraction={useObservable(progress)} />
    </Dialog>
  );
}
