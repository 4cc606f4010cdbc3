import { useStrings } from '../i18n/I18nContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { showToast } from '../ui/toast';
import { useConfirm } from '../ui/useConfirm';
import { useTrySave } from '../ui/useTrySave';
import { useAppLock } from './AppLockContext';

/** Returns a function that turns the app lock on or off, and says why when it cannot. */
export function useSetLockEnabled() {
  const { lock: strings, common } = useStrings();
  const appLock = useAppLock();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const { runTask } = useExclusiveTask();

  async function setLockEnabled(isEnabled: boolean) {
    const result = await appLock.setEnabled(isEnabled, strings.changePrompt);
    if (result === 'failed') {
      showToast({ title: strings.notChanged, detail: strings.notConfirmed, tone: 'danger' });
    } else if (result === 'noCredential') {
      await confirm({
        title: strings.noCredentialTitle,
        text: strings.noCredentialText,
        confirmLabel: common.done,
        cancelLabel: null,
      });
    }
  }

  return (isEnabled: boolean) => runTask(() => trySave(() => setLockEnabled(isEnabled)));
}
