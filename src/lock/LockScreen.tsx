import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect } from 'react';

import { useStrings } from '../i18n/I18nContext';
import { useObservable } from '../state/useObservable';
import { AppIcon } from '../ui/AppIcon';
import { Button } from '../ui/Button';
import { CenteredMessage } from '../ui/EmptyState';
import { Screen, ScreenBody, ScreenFooter } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useAppLock } from './AppLockContext';

export function LockScreen() {
  const { lock: strings, common } = useStrings();
  const appLock = useAppLock();
  const { isInForeground, unlockResult } = useObservable(appLock.state);

  const shouldPrompt = isInForeground && unlockResult === null;
  useEffect(() => {
    if (shouldPrompt) appLock.unlock(strings.unlockPrompt);
  }, [appLock, shouldPrompt, strings.unlockPrompt]);

  const hasNoCredential = unlockResult === 'noCredential';
  const lockedText = unlockResult === 'failed' ? strings.failedText : strings.text;
  const title = hasNoCredential ? strings.noCredentialTitle : strings.title;
  useAnnouncement(unlockResult === 'failed' ? lockedText : title);

  return (
    <Screen>
      <ScreenBody>
        <CenteredMessage
          illustration={<AppIcon />}
          title={title}
          text={hasNoCredential ? strings.noCredentialText : lockedText}
        />
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        {hasNoCredential ? (
          <Button label={common.continue} onPress={appLock.continueWithoutLock} />
        ) : (
          <Button
            label={strings.unlock}
            icon={ScanFace}
            onPress={() => appLock.unlock(strings.unlockPrompt)}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
