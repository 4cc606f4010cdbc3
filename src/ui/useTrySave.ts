import { useStrings } from '../i18n/I18nContext';
import { showToast } from './toast';

/** Returns a function that runs a write, and resolves false after showing "Could not save". */
export function useTrySave() {
  const { couldNotSave, nothingChanged } = useStrings().common;

  return async function trySave(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch {
      showToast({ title: couldNotSave, detail: nothingChanged, tone: 'danger' });
      return false;
    }
  };
}
