import type {
  AppLifecycleState,
  AuthenticationResult,
  DeviceServices,
} from '../device/deviceServices';
import type { SettingsStore } from '../settings-store/settingsStore';
import { createObservable, type Observable } from '../state/observable';
import { ignoreError } from '../utilities/ignoreError';
import { type ClockReading, hasLockTimeoutElapsed, readClock } from './lockTimeout';

export type LockCheckResult = AuthenticationResult | 'noCredential';

export interface AppLockState {
  isLocked: boolean;
  isInForeground: boolean;
  isAuthenticating: boolean;
  /** The result of the last attempt to unlock. Null until the first attempt on this lock ends. */
  unlockResult: LockCheckResult | null;
}

export interface AppLock {
  state: Observable<AppLockState>;
  /** Follows the app's lifecycle until the returned function is called. */
  start(): () => void;
  unlock(promptMessage: string): Promise<void>;
  /** Leaves the Lock screen after it said that the device has no credential. */
  continueWithoutLock(): void;
  /** Authenticates, then stores the setting. Rejects when the write fails. */
  setEnabled(isEnabled: boolean, promptMessage: string): Promise<LockCheckResult>;
  /** Resolves once the app is in the foreground. Only then is `isLocked` up to date. */
  waitForForeground(): Promise<void>;
}

type LockServices = Pick<
  DeviceServices,
  'authenticator' | 'appLifecycle' | 'clock' | 'backupFiles'
>;

export function createAppLock(services: LockServices, { settings }: SettingsStore): AppLock {
  const { authenticator, appLifecycle, clock, backupFiles } = services;
  const isLockEnabled = () => settings.getSnapshot().appLockEnabled;
  const state = createObservable<AppLockState>({
    isLocked: isLockEnabled(),
    isInForeground: appLifecycle.getState() === 'active',
    isAuthenticating: false,
    unlockResult: null,
  });
  let backgroundStart: ClockReading | null = null;

  function updateState(changes: Partial<AppLockState>) {
    state.setSnapshot({ ...state.getSnapshot(), ...changes });
  }

  function handleLifecycleChange(lifecycleState: AppLifecycleState) {
    if (lifecycleState === 'active') {
      const hasTimedOut =
        backgroundStart !== null && hasLockTimeoutElapsed(backgroundStart, readClock(clock));
      backgroundStart = null;
      if (hasTimedOut && isLockEnabled() && !state.getSnapshot().isLocked) {
        updateState({ isLocked: true, unlockResult: null });
        backupFiles.deleteTemporaryFiles('lock');
      }
    } else if (lifecycleState === 'background' && backgroundStart === null) {
      backgroundStart = readClock(clock);
      // The timeout uses the reading in memory: a new process always starts locked.
      if (isLockEnabled()) settings.update({ lastBackgroundAt: clock.now() }).catch(ignoreError);
    }
    // Last, so that the cover stays until the lock has replaced the screen.
    updateState({ isInForeground: lifecycleState === 'active' });
  }

  async function checkIdentity(promptMessage: string): Promise<LockCheckResult> {
    // An error is not proof that the device has no credential, so it leads to the prompt.
    if (!(await authenticator.hasCredential().catch(() => true))) return 'noCredential';

    const result = await authenticator.authenticate(promptMessage);
    // Android's passcode screen puts the app in the background. That time must not lock it again.
    if (result === 'success' && backgroundStart !== null) backgroundStart = readClock(clock);
    return result;
  }

  return {
    state,

    start() {
      handleLifecycleChange(appLifecycle.getState());
      return appLifecycle.subscribe(handleLifecycleChange);
    },

    async unlock(promptMessage) {
      if (state.getSnapshot().isAuthenticating) return;
      updateState({ isAuthenticating: true });

      const unlockResult = await checkIdentity(promptMessage);
      if (unlockResult === 'noCredential') {
        // After a failed write, the next lock finds no credential again.
        await settings.update({ appLockEnabled: false }).catch(ignoreError);
      }
      updateState({ isAuthenticating: false, isLocked: unlockResult !== 'success', unlockResult });
    },

    continueWithoutLock() {
      if (state.getSnapshot().unlockResult === 'noCredential') updateState({ isLocked: false });
    },

    async setEnabled(isEnabled, promptMessage) {
      const result = await checkIdentity(promptMessage);
      if (result === 'success') await settings.update({ appLockEnabled: isEnabled });
      if (result === 'noCredential') await settings.update({ appLockEnabled: false });
      return result;
    },

    async waitForForeground() {
      if (state.getSnapshot().isInForeground) return;
      await new Promise<void>((resolve) => {
        const unsubscribe = state.subscribe(() => {
          if (!state.getSnapshot().isInForeground) return;
          unsubscribe();
          resolve();
        });
      });
    },
  };
}
