import { TextInput, View } from 'react-native';

import type {
  AppLifecycle,
  AppLifecycleState,
  AuthenticationResult,
  Authenticator,
  DatePickerProps,
  DeviceServices,
} from '../../src/device/deviceServices';
import { Sheet } from '../../src/ui/Sheet';
import { generateId } from '../factories';
import { FakeBackupFiles } from './fakeBackupFiles';
import { FakeClock } from './fakeClock';
import { FakeStorage, FakeStorageMarker } from './fakeStorage';

class FakeAuthenticator implements Authenticator {
  /** A promise keeps the prompt open until it resolves. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  credential: 'enrolled' | 'none' | 'error' = 'enrolled';
  promptCount = 0;

  async hasCredential() {
    if (this.credential === 'error') throw new Error('The credential check failed');
    return this.credential === 'enrolled';
  }

  async authenticate() {
    this.promptCount++;
    return this.result;
  }

  /** Keeps the next prompt open until the returned function is called with its result. */
  deferPrompt() {
    let closePrompt;
    this.result = new Promise((resolve) => (closePrompt = resolve));
    return closePrompt;
  }
}

class FakeAppLifecycle implements AppLifecycle {
  private state: AppLifecycleState = 'active';
  private readonly listeners = new Set<(state: AppLifecycleState) => void>();

  getState() {
    return this.state;
  }

  setState(state: AppLifecycleState) {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }

  subscribe(listener: (state: AppLifecycleState) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

/** Selects whichever `YYYY-MM-DD` a test enters, also one past `maximumDate`. */
function FakeDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps) {
  return (
    <Sheet title={title} onClose={onDismiss}>
      <TextInput testID="date-picker" value={initialDate} onChangeText={onSelect} />
    </Sheet>
  );
}

export function createFakeDeviceServices({
  storage = new FakeStorage(),
  storageMarker = new FakeStorageMarker(),
  clock = new FakeClock(),
  locale = 'en-GB',
} = {}) {
  return {
    storage,
    storageMarker,
    clock,
    authenticator: new FakeAuthenticator(),
    appLifecycle: new FakeAppLifecycle(),
    backupFiles: new FakeBackupFiles(),
    ScreenProtection: () => <View testID="screen-protection" />,
    DatePicker: FakeDatePicker,
    setAppearance: jest.fn(),
    announce: jest.fn(),
    moveAccessibilityFocus: jest.fn(),
    getLocale: () => locale,
    generateId,
  } satisfies DeviceServices;
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
