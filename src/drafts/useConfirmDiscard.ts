import { useStrings } from '../i18n/I18nContext';
import { useConfirm } from '../ui/useConfirm';
import { useDraftStore } from './DraftStoreContext';

/** Returns a function that discards a draft after a confirmation, and resolves whether it did. */
export function useConfirmDiscard() {
  const strings = useStrings().drafts;
  const draftStore = useDraftStore();
  const confirm = useConfirm();

  return async function confirmDiscard(recordId: string, subtitle: string, cancelLabel?: string) {
    const isConfirmed = await confirm({
      title: strings.discardTitle,
      subtitle,
      text: strings.discardText,
      confirmLabel: strings.discard,
      cancelLabel,
      isDestructive: true,
    });
    if (isConfirmed) draftStore.discardDraft(recordId);
    return isConfirmed;
  };
}
