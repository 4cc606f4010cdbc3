import { screen } from 'expo-router/testing-library';

import { openNewNote, openNote } from '../openScreens';
import { tap } from '../userActions';

const NOTES = [
  { visitDate: '2027-01-05', text: 'Newer text' },
  { visitDate: '2027-01-02', text: 'Older text' },
];

test('the plan and the last note start collapsed', async () => {
  await openNewNote({ managementPlan: 'Inhaler' }, { notes: NOTES });

  expect(screen.getByRole('button', { name: 'Plan and last note' })).toBeCollapsed();
  expect(screen.queryByText('Newer text')).toBeNull();
});

test('one tap shows the plan and the last note', async () => {
  await openNewNote({ managementPlan: 'Inhaler' }, { notes: NOTES });

  await tap('Plan and last note');

  for (const text of ['Inhaler', 'Last note, Tue 5 Jan', 'Newer text']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('the note being edited is not its own last note', async () => {
  await openNote({}, { managementPlan: 'Inhaler' });
  await tap('Edit');

  await tap('Plan and last note');

  expect(screen.queryByText(/^Last note,/)).toBeNull();
});

test('a missed visit is not the last note', async () => {
  await openNewNote(
    {},
    { notes: [{ visitDate: '2027-01-08', text: 'Did not attend.' }, ...NOTES] },
  );

  await tap('Plan and last note');

  expect(screen.getByText('Last note, Tue 5 Jan')).toBeVisible();
});

test('a patient without a plan or a note has no context', async () => {
  await openNewNote();

  expect(screen.queryByRole('button', { name: 'Plan and last note' })).toBeNull();
});
