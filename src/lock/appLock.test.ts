import { createFakeDeviceServices } from '../../test/fakes/fakeDeviceServices';
import { openTestStores } from '../../test/testStores';
import { yieldToEventLoop } from '../utilities/progress';
import { createAppLock } from './appLock';

let device;
let settings;
let appLock;

async function startAppLock({ appLockEnabled }) {
  device = createFakeDeviceServices();
  const { settingsStore } = await openTestStores(device);
  settings = settingsStore.settings;
  await settings.update({ appLockEnabled });
  appLock = createAppLock(device, settingsStore);
  appLock.start();
}

function spendTime(lifecycleState, milliseconds) {
  device.appLifecycle.setState(lifecycleState);
  device.clock.advance(milliseconds);
  device.appLifecycle.setState('active');
}

const isLocked = () => appLock.state.getSnapshot().isLocked;
const isLockEnabled = () => settings.getSnapshot().appLockEnabled;
const unlock = () => appLock.unlock('Unlock');

describe('while locked', () => {
  beforeEach(() => startAppLock({ appLockEnabled: true }));

  test.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
  ])('the result "%s" sets isLocked to %s', async (result, expected) => {
    device.authenticator.result = result;

    await unlock();

    expect(isLocked()).toBe(expected);
  });

  test('a short return does not unlock', () => {
    spendTime('background', 1000);

    expect(isLocked()).toBe(true);
  });

  test('two concurrent calls of unlock show one prompt', async () => {
    await Promise.all([unlock(), unlock()]);

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('a failed credential check leads to the prompt and keeps the lock on', async () => {
    device.authenticator.credential = 'error';
    device.authenticator.result = 'failed';

    await unlock();

    expect(device.authenticator.promptCount).toBe(1);
    expect(isLockEnabled()).toBe(true);
  });

  test('no credential switches the lock off', async () => {
    device.authenticator.credential = 'none';

    await unlock();

    expect(isLockEnabled()).toBe(false);
  });

  test('no credential permits continueWithoutLock even when the write fails', async () => {
    device.authenticator.credential = 'none';
    device.storage.rejectsWrites = true;
    await unlock();

    appLock.continueWithoutLock();

    expect(isLocked()).toBe(false);
  });

  test('continueWithoutLock does nothing on a device with a credential', async () => {
    device.authenticator.result = 'cancelled';
    await unlock();

    appLock.continueWithoutLock();

    expect(isLocked()).toBe(true);
  });

  describe('after 90 s on a passcode screen that put the app in the background', () => {
    let succeed;

    beforeEach(async () => {
      const closePrompt = device.authenticator.deferPrompt();
      const pendingUnlock = unlock();
      succeed = () => {
        closePrompt('success');
        return pendingUnlock;
      };
      device.appLifecycle.setState('background');
      device.clock.advance(90_000);
    });

    test('a success that precedes the return stays unlocked', async () => {
      await succeed();
      device.appLifecycle.setState('active');

      expect(isLocked()).toBe(false);
    });

    test('a success that follows the return unlocks', async () => {
      device.appLifecycle.setState('active');
      await succeed();

      expect(isLocked()).toBe(false);
    });

    test('60 more seconds in the background after the success lock again', async () => {
      await succeed();
      spendTime('background', 60_000);

      expect(isLocked()).toBe(true);
    });
  });
});

describe('while unlocked', () => {
  beforeEach(async () => {
    await startAppLock({ appLockEnabled: true });
    await unlock();
  });

  test('time while inactive does not count', () => {
    spendTime('inactive', 120_000);

    expect(isLocked()).toBe(false);
  });

  test('two short absences do not add up', () => {
    spendTime('background', 40_000);
    spendTime('background', 40_000);

    expect(isLocked()).toBe(false);
  });

  test('only the first background event starts the timeout', () => {
    device.appLifecycle.setState('background');
    device.clock.advance(40_000);
    device.appLifecycle.setState('inactive');
    spendTime('background', 20_000);

    expect(isLocked()).toBe(true);
  });

  test('the timeout locks even when writes fail', () => {
    device.storage.rejectsWrites = true;

    spendTime('background', 60_000);

    expect(isLocked()).toBe(true);
  });

  test('no state is both unlocked and in the foreground after the timeout', () => {
    const states = [];
    appLock.state.subscribe(() => states.push(appLock.state.getSnapshot()));

    spendTime('background', 60_000);

    expect(states.filter((state) => state.isInForeground && !state.isLocked)).toEqual([]);
  });

  test('locking deletes the temporary files', () => {
    spendTime('background', 60_000);

    expect(device.backupFiles.cleanUpEvents).toEqual(['lock']);
  });

  test('going to the background stores lastBackgroundAt', async () => {
    device.appLifecycle.setState('background');
    await yieldToEventLoop();

    expect(settings.getSnapshot().lastBackgroundAt).toBe(Date.parse('2027-01-12T10:00:00Z'));
  });

  test.each(['cancelled', 'failed'])('the result "%s" keeps the lock on', async (result) => {
    device.authenticator.result = result;

    await appLock.setEnabled(false, 'Confirm');

    expect(isLockEnabled()).toBe(true);
  });
});

describe('while the lock is off', () => {
  beforeEach(() => startAppLock({ appLockEnabled: false }));

  test('the timeout does not lock', () => {
    spendTime('background', 3_600_000);

    expect(isLocked()).toBe(false);
  });

  test('turning the lock on does not lock', async () => {
    await appLock.setEnabled(true, 'Confirm');

    expect(isLocked()).toBe(false);
  });

  test('setEnabled rejects when the write fails', async () => {
    device.storage.rejectsWrites = true;

    await expect(appLock.setEnabled(true, 'Confirm')).rejects.toThrow('The disk is full');
  });
});
