import { createEntries } from '../../test/factories';

test.each([
  [
    'the earlier date',
    { name: 'Zoe', nextFollowUp: '2026-12-31' },
    { name: 'Abe', nextFollowUp: '2027-01-01' },
  ],
  ['any date before no date', { name: 'Zoe', nextFollowUp: '9999-12-31' }, { name: 'Abe' }],
  [
    'the earlier date of a completed patient',
    { status: 'completed', nextFollowUp: '2027-01-01' },
    { nextFollowUp: '2027-01-02' },
  ],
  ['the name, ignoring case', { name: 'de Vries' }, { name: 'Evans' }],
  ['the name, ignoring accents', { name: 'Ångström' }, { name: 'Bell' }],
  ['the name, ignoring leading spaces', { name: 'Abe' }, { name: ' Zoe' }],
  ['a name before its extension', { name: 'Ann', fileNumber: 'Z' }, { name: 'Ann Lee' }],
  [
    'the file number within a name',
    { id: 'b', name: 'émile', fileNumber: 'F-1' },
    { id: 'a', name: 'Emile', fileNumber: 'F-2' },
  ],
  ['the id within a name and file number', { id: 'a' }, { id: 'b' }],
])('the list sorts by %s', (_name, first, second) => {
  expect(createEntries(second, first).map((entry) => entry.patient)).toMatchObject([first, second]);
});
