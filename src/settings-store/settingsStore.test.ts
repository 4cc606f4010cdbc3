import { createPatient } from '../../test/factories';
import { openTestStores, restartStores } from '../../test/testStores';

let stores;
let settings;

beforeEach(async () => {
  stores = await openTestStores();
  settings = stores.settingsStore.settings;
});

const reopenSettingsStore = async () => (await restartStores(stores)).settingsStore;

test('a fresh install has the lock off and the notice not accepted', () => {
  expect(settings.getSnapshot()).toEqual({
    appLockEnabled: false,
    disclaimerAccepted: false,
    lastBackgroundAt: null,
    lastExportAt: null,
  });
});

test('overlapping updates of different fields are both stored', async () => {
  await Promise.all([
    settings.update({ disclaimerAccepted: true }),
    settings.update({ lastBackgroundAt: 5 }),
  ]);

  expect((await reopenSettingsStore()).settings.getSnapshot()).toMatchObject({
    disclaimerAccepted: true,
    lastBackgroundAt: 5,
  });
});

test('an undefined field keeps its value', async () => {
  await settings.update({ appLockEnabled: undefined });

  expect((await reopenSettingsStore()).settings.getSnapshot().appLockEnabled).toBe(false);
});

test('a failed update leaves memory unchanged', async () => {
  stores.storage.rejectsWrites = true;

  await expect(settings.update({ appLockEnabled: true })).rejects.toThrow();

  expect(settings.getSnapshot().appLockEnabled).toBe(false);
});

test('Replace all keeps the settings', async () => {
  await settings.update({ disclaimerAccepted: true });

  await stores.recordStore.replaceAll({ patients: [createPatient()], notes: [] });

  expect((await reopenSettingsStore()).settings.getSnapshot().disclaimerAccepted).toBe(true);
});

test('records saved before any setting open without damage', async () => {
  await stores.recordStore.replaceAll({ patients: [createPatient()], notes: [] });

  expect((await restartStores(stores)).database.status.getSnapshot()).toBe('ready');
});

test('unreadable settings have the lock on', async () => {
  stores.storage.values.set('settings', '{');

  expect((await reopenSettingsStore()).settings.getSnapshot().appLockEnabled).toBe(true);
});

test('a preference is there after a restart', async () => {
  await stores.settingsStore.preferences.update({ language: 'fr' });

  expect((await reopenSettingsStore()).preferences.getSnapshot().language).toBe('fr');
});

test('a preference that is absent from the stored value has its default', async () => {
  stores.storage.values.set('preferences', '{"appearance":"dark"}');

  expect((await reopenSettingsStore()).preferences.getSnapshot()).toMatchObject({
    appearance: 'dark',
    initialFilter: 'all',
  });
});
