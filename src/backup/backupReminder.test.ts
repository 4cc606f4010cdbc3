import { createPatient } from '../../test/factories';
import { openTestStores, restartStores } from '../../test/testStores';
import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import { yieldToEventLoop } from '../utilities/progress';
import {
  confirmExport,
  isBackupReminderDue,
  recordExport,
  trackChangesSinceBackup,
} from './backupReminder';

const NOW = Date.parse('2027-01-12T10:00:00Z');

describe('isBackupReminderDue', () => {
  test.each([
    [false, 'nothing changed', null, null],
    [
      false,
      'the first change is 1 ms short of 7 days old',
      NOW - 7 * MILLISECONDS_PER_DAY + 1,
      null,
    ],
    [true, 'the first change is 7 days old', NOW - 7 * MILLISECONDS_PER_DAY, null],
    [
      false,
      '"Later" is 1 ms short of 7 days old',
      NOW - 30 * MILLISECONDS_PER_DAY,
      NOW - 7 * MILLISECONDS_PER_DAY + 1,
    ],
    [
      true,
      '"Later" is 7 days old',
      NOW - 30 * MILLISECONDS_PER_DAY,
      NOW - 7 * MILLISECONDS_PER_DAY,
    ],
    [
      false,
      'the clock was set back 1 day since the first change',
      NOW + MILLISECONDS_PER_DAY,
      null,
    ],
    [true, 'the first change is dated a year ahead', NOW + 365 * MILLISECONDS_PER_DAY, null],
    [
      true,
      '"Later" is dated a year ahead',
      NOW - 30 * MILLISECONDS_PER_DAY,
      NOW + 365 * MILLISECONDS_PER_DAY,
    ],
  ])('it is %s when %s', (expected, _, firstChangeSinceBackupAt, backupReminderSnoozedAt) => {
    expect(isBackupReminderDue({ firstChangeSinceBackupAt, backupReminderSnoozedAt }, NOW)).toBe(
      expected,
    );
  });
});

describe('change tracking', () => {
  const patient = createPatient();
  let stores;
  let stopTracking;

  function startTracking() {
    stopTracking = trackChangesSinceBackup(stores.recordStore, stores.settingsStore, stores.clock);
  }

  async function changeRecords() {
    await stores.recordStore.replaceAll({ patients: [patient], notes: [] });
  }

  function exportRecords() {
    const { dataVersion } = stores.recordStore.index.getSnapshot();
    return recordExport(stores.settingsStore, dataVersion, stores.clock.now());
  }

  /** Waits for the tracker's write first. */
  async function getFirstChangeAt() {
    await yieldToEventLoop();
    return stores.settingsStore.preferences.getSnapshot().firstChangeSinceBackupAt;
  }

  beforeEach(async () => {
    stores = await openTestStores();
    startTracking();
  });

  test('a fresh install has no change', async () => {
    expect(await getFirstChangeAt()).toBeNull();
  });

  test('only the first change is recorded', async () => {
    await changeRecords();
    stores.clock.advance(MILLISECONDS_PER_DAY);
    await changeRecords();

    expect(await getFirstChangeAt()).toBe(NOW);
  });

  test('nothing is recorded after tracking stops', async () => {
    stopTracking();
    await changeRecords();

    expect(await getFirstChangeAt()).toBeNull();
  });

  test('a change that was not recorded is recorded at the next launch', async () => {
    stopTracking();
    await changeRecords();

    stores = await restartStores(stores);
    startTracking();

    expect(await getFirstChangeAt()).toBe(NOW);
  });

  test('a failed write is retried at the next change', async () => {
    stopTracking();
    await changeRecords();
    stores.storage.rejectsWrites = true;
    startTracking();
    await yieldToEventLoop();

    stores.storage.rejectsWrites = false;
    stores.clock.advance(MILLISECONDS_PER_DAY);
    await changeRecords();

    expect(await getFirstChangeAt()).toBe(NOW + MILLISECONDS_PER_DAY);
  });

  describe('after a change and an export', () => {
    beforeEach(async () => {
      await changeRecords();
      await exportRecords();
      stores.clock.advance(MILLISECONDS_PER_DAY);
    });

    test('the export alone does not count as a backup', async () => {
      expect(await getFirstChangeAt()).toBe(NOW);
    });

    test('confirming it clears the first change', async () => {
      await confirmExport(stores.settingsStore, true);

      expect(await getFirstChangeAt()).toBeNull();
    });

    test('answering that it was not saved keeps the first change', async () => {
      await confirmExport(stores.settingsStore, false);

      expect(await getFirstChangeAt()).toBe(NOW);
    });

    test.each([true, false])('the answer %s ends the question', async (isSavedSafely) => {
      await confirmExport(stores.settingsStore, isSavedSafely);

      expect(stores.settingsStore.preferences.getSnapshot().isExportUnconfirmed).toBe(false);
    });

    test('a change after the confirmation starts a new interval', async () => {
      await confirmExport(stores.settingsStore, true);
      stores.clock.advance(MILLISECONDS_PER_DAY);
      await changeRecords();

      expect(await getFirstChangeAt()).toBe(NOW + 2 * MILLISECONDS_PER_DAY);
    });

    test('a change between the export and the confirmation is not backed up', async () => {
      await changeRecords();
      await confirmExport(stores.settingsStore, true);

      expect(await getFirstChangeAt()).toBe(NOW + MILLISECONDS_PER_DAY);
    });
  });
});
