import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { routes } from '../../../src/ui/routes';
import { createNote, createPatient } from '../../factories';
import { chooseBackup } from '../backup/backupActions';
import { getMountedHeadings, serializeTree } from '../treeQueries';
import { advanceTime, enterText, searchFor, tap } from '../userActions';
import { launchUnlocked, lockApp, unlockApp } from './lockActions';

const patient = createPatient({
  name: 'Secret name',
  fileNumber: 'Secret number',
  diagnosis: 'Secret diagnosis',
  clinicalSummary: 'Secret summary',
  managementPlan: 'Secret plan',
  nextFollowUp: '2027-01-12',
});
const note = createNote({ patientId: patient.id, text: 'Secret note' });

const OVERLAY_OR_TOAST = /"role":"(dialog|status)"/;

async function openRoute(path, ...buttonNames) {
  act(() => router.navigate(path));
  await advanceTime();
  for (const name of buttonNames) await tap(name);
}

const SCENARIOS = {
  'the list with a search': () => searchFor('Secret'),
  'the schedule': () => openRoute(routes.schedule),
  Settings: () => openRoute(routes.settings),
  'the Language sheet': () => openRoute(routes.settings, /^Language/),
  'the export warning': () => openRoute(routes.backup, /^Export,/),
  'a patient': () => openRoute(routes.patient(patient.id)),
  'the Undo toast': () => openRoute(routes.patient(patient.id), 'Mark completed'),
  'the follow-up sheet': () => openRoute(routes.patient(patient.id), 'Set next follow-up'),
  'the patient editor': () => openRoute(routes.editPatient(patient.id)),
  'the dialog that deletes a patient': () =>
    openRoute(routes.editPatient(patient.id), 'Delete patient'),
  'a note': () => openRoute(routes.note(patient.id, note.id)),
  'the dialog that deletes a note': () =>
    openRoute(routes.note(patient.id, note.id), 'Delete note'),
  'the editor of an existing note': () => openRoute(routes.editNote(patient.id, note.id)),
  'the date picker': () => openRoute(routes.newNote(patient.id), /^Visit date/),
  'a new patient with unsaved text': async () => {
    await openRoute(routes.newPatient);
    await enterText('Name (required)', 'Secret draft');
  },
  'the dialog that discards a note': async () => {
    await openRoute(routes.newNote(patient.id));
    await enterText('Note', 'Secret draft');
    await tap('Cancel');
  },
  'the dialog that moves a day': async () => {
    await openRoute(routes.schedule, 'Move this day');
    await tap(/^Wednesday,? 13 January/, 'radio');
  },
  'the sheet of an import’s patients': async (device) => {
    await chooseBackup(device, {});
    await tap('See who changes');
  },
};

describe.each(Object.keys(SCENARIOS))('a lock over %s', (scenarioName) => {
  let device;

  beforeEach(async () => {
    device = await launchUnlocked({ patients: [patient], notes: [note] });
    await SCENARIOS[scenarioName](device);
    expect(serializeTree()).toContain('Secret');
    await lockApp(device);
  });

  test('renders the Lock screen alone, without patient text', () => {
    expect(screen.getByText('Revisit is locked')).toBeVisible();
    expect(serializeTree()).not.toMatch(/Secret/);
    expect(serializeTree()).not.toMatch(OVERLAY_OR_TOAST);
  });

  test('ends on the list, with no screen beneath it and no overlay above it', async () => {
    await unlockApp(device);

    expect(getMountedHeadings()).toEqual(['Patients']);
    expect(router.canGoBack()).toBe(false);
    expect(serializeTree()).not.toMatch(OVERLAY_OR_TOAST);
  });
});
