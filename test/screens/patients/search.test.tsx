import { screen } from 'expo-router/testing-library';

import { launchWithPatient, launchWithPatients } from '../openScreens';
import {
  advanceTime,
  enterText,
  getListedNames,
  openPatient,
  searchFor,
  selectChip,
  tap,
} from '../userActions';

const PATIENTS = [
  { name: 'Ann Bell', fileNumber: 'F-1', diagnosis: 'Asthma', nextFollowUp: '2027-01-11' },
  { name: 'Søren Bell', fileNumber: 'F-2', diagnosis: 'Gout', status: 'completed' },
  { name: 'Wei Chen', fileNumber: 'F-3', diagnosis: 'Gout' },
];

test('every word must match, in any order, across the name, file number and diagnosis', async () => {
  await launchWithPatients(...PATIENTS);

  await searchFor('GOUT f-2 soren');

  expect(getListedNames()).toEqual(['Søren Bell']);
});

test('the search does not apply before 200 ms without typing', async () => {
  await launchWithPatients(...PATIENTS);

  await enterText('Search patients', 'chen');
  await advanceTime(190);

  expect(getListedNames()).toEqual(['Ann Bell', 'Søren Bell', 'Wei Chen']);
});

test('typing straight after clearing the search does not bring the old results back', async () => {
  await launchWithPatients(...PATIENTS);
  await searchFor('chen');
  await tap('Clear search');

  await enterText('Search patients', 'b');

  expect(getListedNames()).toEqual(['Ann Bell', 'Søren Bell', 'Wei Chen']);
});

test('the search works together with the chip', async () => {
  await launchWithPatients(...PATIENTS);
  await selectChip('Active');

  await searchFor('bell');

  expect(getListedNames()).toEqual(['Ann Bell']);
});

test('chip counts follow the search text', async () => {
  await launchWithPatients(...PATIENTS);

  await searchFor('gout');

  expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual([
    'All, 2',
    'Active, 1',
    'Upcoming, 0',
    'Overdue, 0',
    'Completed, 1',
  ]);
});

test('Clear filters empties the search and selects All', async () => {
  await launchWithPatients(...PATIENTS);
  await selectChip('Overdue');
  await searchFor('nobody');

  await tap('Clear filters');

  expect(screen.getByLabelText('Search patients')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('All, 3');
});

test('a search that found the last deleted patient does not hide the next new one', async () => {
  await launchWithPatient();
  await searchFor('bell');
  await openPatient('Bell');
  await tap('Edit');
  await tap('Delete patient');
  await tap('Delete');

  await tap('Add patient');
  await enterText('Name (required)', 'Chen');
  await tap('Save');
  await tap('Back');

  expect(getListedNames()).toEqual(['Chen']);
});

describe('matches under another chip', () => {
  beforeEach(async () => {
    await launchWithPatients(...PATIENTS);
    await selectChip('Active');
    await searchFor('soren');
  });

  test('a notice counts them and leads to them', async () => {
    await tap('1 more in Completed');

    expect(getListedNames()).toEqual(['Søren Bell']);
  });

  test('the empty result does not offer to add the name again', () => {
    expect(screen.getByText('No matching patients')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
  });
});

test.each(['Dara Okafor', '50% #1? a/b&c=d+e', 'F%2F01 %41', '[id] (é) ../李'])(
  'an empty result for "%s" offers to add exactly that name',
  async (name) => {
    await launchWithPatient();
    await searchFor(name);

    await tap(`Add “${name}”`);

    expect(screen.getByLabelText('Name (required)').props.value).toBe(name);
  },
);
