import { useEffect, useEffectEvent } from 'react';

import { useStartImport } from '../backup/useStartImport';
import { useStrings } from '../i18n/I18nContext';
import { useConfirm } from '../ui/useConfirm';

/** Offers Import when it mounts. It belongs beside the navigator, which the import screen needs. */
export function ImportOffer({ onShown }: { onShown: () => void }) {
  const { recovery: strings, common } = useStrings();
  const confirm = useConfirm();
  const startImport = useStartImport();

  const offerImport = useEffectEvent(async () => {
    onShown();
    const shouldImport = await confirm({
      title: strings.importTitle,
      text: strings.importText,
      confirmLabel: strings.importBackup,
      cancelLabel: common.notNow,
    });
    if (shouldImport) await startImport();
  });
  useEffect(() => void offerImport(), []);

  return null;
}
