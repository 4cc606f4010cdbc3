import { screen } from 'expo-router/testing-library';

import { tapTwice } from '../gestures';
import { restartApp } from '../launchApp';
import { openNewNote } from '../openScreens';
import { pauseStorage, readStoredRecords } from '../storedData';
import { advanceTime, enterText, tap } from '../userActions';
import { EDITORS, NEW_RECORD_EDITORS } from './editors';

describe.each(EDITORS)('in $editor', ({ openEditor, label }) => {
  let device;

  beforeEach(async () => {
    ({ device } = await openEditor());
    await enterText(label, 'Typed');
  });

  test('a failed write shows "Could not save" and keeps the contents', async () => {
    device.storage.rejectsWrites = true;

    await tap('Save');

    expect(screen.getByText('Could not save')).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed');
  });

  test('Save removes the stored draft', async () => {
    await advanceTime(1000);
    await tap('Save');
    await advanceTime(1000);

    await restartApp(device);

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});

describe.each(NEW_RECORD_EDITORS)('in $editor', ({ openEditor, label, table }) => {
  let device;

  beforeEach(async () => {
    ({ device } = await openEditor());
    await enterText(label, 'Typed');
  });

  test('two quick taps on Save make one record', async () => {
    await tapTwice('Save');

    expect((await readStoredRecords(device))[table]).toHaveLength(1);
  });

  test('a retry after "Could not save" makes one record', async () => {
    device.storage.shouldFail = ({ type, key }) => type === 'write' && key === 'manifest';
    await tap('Save');
    device.storage.shouldFail = () => false;

    await tap('Save');

    expect(screen.queryByText('Could not save')).toBeNull();
    expect((await readStoredRecords(device))[table]).toHaveLength(1);
  });
});

describe('during a slow save', () => {
  let resumeStorage;

  beforeEach(async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Typed');
    resumeStorage = pauseStorage(device, 'set');
    await tap('Save');
  });

  test('Cancel does not offer to discard what is being saved', async () => {
    await tap('Cancel');
    await resumeStorage();

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Tue 12 Jan, Typed' })).toBeVisible();
  });

  test('the fields accept no change that the save would miss', async () => {
    await tap('1 wk', 'radio');

    expect(screen.getByRole('radio', { name: '1 wk' })).not.toBeChecked();
  });
});
