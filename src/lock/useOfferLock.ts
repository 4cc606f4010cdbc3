import { useStrings } from '../i18n/I18nContext';
import { useSettingsStore } from '../settings-store/SettingsStoreContext';
import { ignoreError } from '../state/ignoreError';
import { useConfirm } from '../ui/useConfirm';
import { useSetLockEnabled } from './useSetLockEnabled';

/** Returns a function that offers the app lock, unless it is on or was offered before. */
export function useOfferLock() {
  const { lock: strings, common } = useStrings();
  const { settings, preferences } = useSettingsStore();
  const confirm = useConfirm();
  const setLockEnabled = useSetLockEnabled();

  return async function offerLock() {
    if (settings.getSnapshot().appLockEnabled || preferences.getSnapshot().wasLockOffered) return;
    preferences.update({ wasLockOffered: true }).catch(ignoreError);

    const isAccepted = await confirm({
      title: strings.offerTitle,
      text: strings.offerText,
      confirmLabel: strings.turnOn,
      cancelLabel: common.notNow,
    });
    if (isAccepted) await setLockEnabled(true);
  };
}
