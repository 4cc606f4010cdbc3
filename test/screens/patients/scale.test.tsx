import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import * as backupReminderNotice from '../../../src/backup/BackupReminderNotice';
import * as patientText from '../../../src/patients/patientText';
import * as patientQuery from '../../../src/patients/usePatientQuery';
import { createNote, createPatient } from '../../factories';
import { launchApp } from '../launchApp';
import { launchWithPatients, openAddForm, openNewNote, openPatientScreen } from '../openScreens';
import { getAccessedKeys } from '../storedData';
import { advanceTime, enterText, getListedNames, openPatient, tap } from '../userActions';

const ROW_HEIGHT = 90;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 800 };

// Seeding a large store yields through timers, which the previous test left fake.
beforeEach(() => jest.useRealTimers());

function createItems(itemCount, createItem) {
  return Array.from({ length: itemCount }, (_, index) => createItem(index));
}

/** Reports the layout that a phone would, so that the topmost list renders its whole window. */
async function layOutList(rowCount) {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  const scrollView = list.find((node) => node.type === 'RCTScrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  list
    .findAll((node) => node.type === 'View' && node.props.onFocusCapture && node.props.onLayout)
    .forEach((cell, index) => {
      const layout = { ...VIEWPORT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
      fireEvent(cell, 'layout', { nativeEvent: { layout } });
    });
  fireEvent(scrollView, 'contentSizeChange', VIEWPORT.width, rowCount * ROW_HEIGHT);
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) await advanceTime(100);
}

function expectOneWindow(mountedRowCount) {
  expect(mountedRowCount).toBeGreaterThan(VIEWPORT.height / ROW_HEIGHT);
  expect(mountedRowCount).toBeLessThan(50);
}

describe('mounted rows', () => {
  const createDuePatients = (patientCount) =>
    createItems(patientCount, (index) => ({ name: `P${index}`, nextFollowUp: '2027-01-12' }));

  test('the list mounts one window of 10,000 patients', async () => {
    await launchWithPatients(...createDuePatients(10_000));

    await layOutList(10_000);

    expect(screen.getByRole('radio', { name: 'All, 10,000' })).toBeVisible();
    expectOneWindow(getListedNames().length);
  });

  test('the schedule mounts one window of 1,000 patients due on one day', async () => {
    await launchWithPatients(...createDuePatients(1000));
    await tap('Schedule');

    await layOutList(1000);

    expectOneWindow(getListedNames().length);
  });

  test('a patient’s screen mounts one window of 1,000 notes', async () => {
    await openPatientScreen({}, { notes: createItems(1000, () => ({ text: 'Stable' })) });

    await layOutList(1000);

    expectOneWindow(screen.getAllByText('Stable').length);
  });
});

describe('note partitions', () => {
  let device;

  beforeEach(async () => {
    const patients = ['Abe', 'Bell', 'Chen', 'Diaz'].map((name) => createPatient({ name }));
    const notes = patients.map((patient) => createNote({ patientId: patient.id }));
    device = await launchApp({ patients, notes });
  });

  test('launch reads none', () => {
    expect(getAccessedKeys(device, 'read', 'notes')).toEqual([]);
  });

  test('opening a patient reads one', async () => {
    await openPatient('Bell');

    expect(getAccessedKeys(device, 'read', 'notes')).toHaveLength(1);
  });

  test('saving a note writes one', async () => {
    await openPatient('Bell');
    await tap('Add visit note');
    await enterText('Note', 'Stable');

    await tap('Save');

    expect(getAccessedKeys(device, 'write', 'notes')).toHaveLength(1);
  });
});

describe('typing in a form', () => {
  /** Spies on a function that each render of the list, of its notice and of a row calls. */
  const createRenderSpies = () => [
    jest.spyOn(patientQuery, 'usePatientQuery'),
    jest.spyOn(backupReminderNotice, 'useIsBackupReminderDue'),
    jest.spyOn(patientText, 'getInitials'),
  ];

  test.each([
    ['the patient form', 'Name (required)', () => openAddForm({ name: 'Bell' })],
    ['the note editor', 'Note', openNewNote],
  ])('%s does not re-render the list', async (_, label, openForm) => {
    const renderSpies = createRenderSpies();
    await openForm();
    for (const spy of renderSpies) {
      expect(spy).toHaveBeenCalled();
      spy.mockClear();
    }

    await enterText(label, 'A');
    await enterText(label, 'Ab');
    await advanceTime(1000);

    expect(renderSpies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });
});
