import { type ReactNode, useEffect, useState } from 'react';

import { trackChangesSinceBackup } from '../backup/backupReminder';
import { createImportSession } from '../backup/importSession';
import { ImportSessionContext } from '../backup/ImportSessionContext';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { DraftStoreContext } from '../drafts/DraftStoreContext';
import { createAppLock } from '../lock/appLock';
import { AppLockContext } from '../lock/AppLockContext';
import { RecordStoreContext } from '../records/RecordStoreContext';
import { RecoveryContext } from '../recovery/RecoveryContext';
import { SettingsStoreContext } from '../settings-store/SettingsStoreContext';
import { useObservable } from '../state/useObservable';
import { DatabaseStatusContext } from './DatabaseStatusContext';
import type { Stores } from './openStores';

/** Provides the state that lives above the lock, and connects it to the app's lifecycle. */
export function StoreProviders({ stores, children }: { stores: Stores; children: ReactNode }) {
  const { database, recordStore, settingsStore, draftStore, recovery } = stores;
  const deviceServices = useDeviceServices();
  const { appLifecycle, backupFiles, clock } = deviceServices;
  const databaseStatus = useObservable(database.status);
  const [appLock] = useState(() => createAppLock(deviceServices, settingsStore));
  const [importSession] = useState(() => createImportSession(recordStore, settingsStore));

  useEffect(() => appLock.start(), [appLock]);

  useEffect(() => {
    if (databaseStatus === 'ready')
      return trackChangesSinceBackup(recordStore, settingsStore, clock);
  }, [databaseStatus, recordStore, settingsStore, clock]);

  useEffect(() => {
    backupFiles.deleteTemporaryFiles('launch');
    return appLifecycle.subscribe((state) => {
      if (state === 'active') backupFiles.deleteTemporaryFiles('foreground');
      else draftStore.flush();
    });
  }, [appLifecycle, backupFiles, draftStore]);

  return (
    <DatabaseStatusContext value={databaseStatus}>
      <RecordStoreContext value={recordStore}>
        <SettingsStoreContext value={settingsStore}>
          <DraftStoreContext value={draftStore}>
            <RecoveryContext value={recovery}>
              <AppLockContext value={appLock}>
                <ImportSessionContext value={importSession}>{children}</ImportSessionContext>
              </AppLockContext>
            </RecoveryContext>
          </DraftStoreContext>
        </SettingsStoreContext>
      </RecordStoreContext>
    </DatabaseStatusContext>
  );
}
