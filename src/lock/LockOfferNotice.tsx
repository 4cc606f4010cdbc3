import ScanFace from 'lucide-react-native/icons/scan-face';

import { useStrings } from '../i18n/I18nContext';
import {
  usePreference,
  useSetting,
  useSettingsStore,
} from '../settings-store/SettingsStoreContext';
import { Notice } from '../ui/Notice';
import { useTrySave } from '../ui/useTrySave';
import { useSetLockEnabled } from './useSetLockEnabled';

export function useCanOfferLock(): boolean {
  const isLockEnabled = useSetting('appLockEnabled');
  const wasLockOffered = usePreference('wasLockOffered');
  return !isLockEnabled && !wasLockOffered;
}

/** Offers the app lock. Either answer ends the offer for good. */
export function LockOfferNotice() {
  const { lock: strings, common } = useStrings();
  const { preferences } = useSettingsStore();
  const setLockEnabled = useSetLockEnabled();
  const trySave = useTrySave();

  const endOffer = () => trySave(() => preferences.update({ wasLockOffered: true }));

  return (
    <Notice
      icon={ScanFace}
      tone="primary"
      text={strings.offerTitle}
      detail={strings.offerText}
      actions={[
        { label: strings.turnOn, onPress: () => setLockEnabled(true).then(endOffer) },
        { label: common.notNow, onPress: endOffer },
      ]}
    />
  );
}
