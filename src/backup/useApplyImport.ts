import { router } from 'expo-router';

import { useStrings } from '../i18n/I18nContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { useIsMounted } from '../state/useIsMounted';
import { routes } from '../ui/routes';
import { showToast } from '../ui/toast';
import { useConfirm } from '../ui/useConfirm';
import { useProgressDialog } from '../ui/useProgressDialog';
import { useTrySave } from '../ui/useTrySave';
import type { ImportMode, ImportSummary } from './importPlan';
import { useImportSession } from './ImportSessionContext';
import { describePreview, describeResult } from './importText';
import type { Backup } from './readBackup';

/** Returns a function that confirms an import, runs it, and returns to the list with the counts. */
export function useApplyImport(backup: Backup) {
  const strings = useStrings();
  const importSession = useImportSession();
  const confirm = useConfirm();
  const runWithProgress = useProgressDialog();
  const trySave = useTrySave();
  const isMounted = useIsMounted();
  const { runTask } = useExclusiveTask();

  async function applyImport(mode: ImportMode, preview: ImportSummary) {
    const previewText = describePreview(preview, strings).map((line) => `${line.text}.`);
    const isConfirmed = await confirm({
      title: strings.import.confirmTitles[mode],
      text: [...previewText, strings.import.cannotBeUndone].join('\n'),
      confirmLabel: strings.import.modes[mode],
      isDestructive: mode === 'replace',
    });
    if (!isConfirmed) return;

    const isImported = await trySave(async () => {
      const summary = await runWithProgress(strings.import.importing, (onProgress) =>
        importSession.applyBackup(backup, mode, onProgress),
      );
      showToast({ title: strings.import.imported, detail: describeResult(summary, strings) });
    });
    if (isImported && isMounted()) router.dismissTo(routes.list);
  }

  return (mode: ImportMode, preview: ImportSummary) => runTask(() => applyImport(mode, preview));
}
