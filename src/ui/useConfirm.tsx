import { useCallback } from 'react';

import { useStrings } from '../i18n/I18nContext';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { usePresentOverlay } from './OverlayContext';

interface ConfirmOptions {
  title: string;
  subtitle?: string;
  text: string;
  confirmLabel: string;
  /** Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Returns a function that shows a dialog, and resolves true when the user confirms. */
export function useConfirm() {
  const presentOverlay = usePresentOverlay();
  const defaultCancelLabel = useStrings().common.cancel;

  return useCallback(
    async ({
      confirmLabel,
      cancelLabel = defaultCancelLabel,
      isDestructive,
      ...dialogProps
    }: ConfirmOptions) => {
      const isConfirmed = await presentOverlay<boolean>((close) => (
        <Dialog {...dialogProps} onClose={() => close()}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
          {cancelLabel && (
            <Button label={cancelLabel} variant="secondary" onPress={() => close()} />
          )}
        </Dialog>
      ));
      return isConfirmed ?? false;
    },
    [presentOverlay, defaultCancelLabel],
  );
}
