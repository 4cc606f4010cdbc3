import { useEffect, useEffectEvent } from 'react';

import { useStrings } from '../i18n/I18nContext';
import { useSetting } from '../settings-store/SettingsStoreContext';
import { showToast } from '../ui/toast';
import { useAppLock } from './AppLockContext';

/** Mounted after each unlock. Says so when the lock was switched off for lack of a credential. */
export function LockOffToast() {
  const strings = useStrings().lock;
  const { state } = useAppLock();
  const isLockEnabled = useSetting('appLockEnabled');

  const showToastIfSwitchedOff = useEffectEvent(() => {
    if (isLockEnabled || state.getSnapshot().unlockResult !== 'noCredential') return;
    showToast({ title: strings.switchedOff, detail: strings.noCredentialTitle, tone: 'warning' });
  });
  useEffect(() => showToastIfSwitchedOff(), []);

  return null;
}
