import {
  createNoteFormSchema,
  getFollowUpFields,
  getFollowUpForVisitDate,
  getNoteFormValues,
} from './noteForm';

const TODAY = '2027-01-12';

const createValues = (overrides) => ({
  ...getNoteFormValues(undefined, TODAY),
  text: 'Stable',
  ...overrides,
});

test.each([
  ['accepts tomorrow', '2027-01-13', undefined, true],
  ['rejects the day after tomorrow', '2027-01-14', undefined, false],
  ['accepts an unchanged later date', '2027-03-01', '2027-03-01', true],
  ['rejects a change to another later date', '2027-02-28', '2027-03-01', false],
])('the visit date rule %s', (_, visitDate, savedVisitDate, expectedSuccess) => {
  const schema = createNoteFormSchema(TODAY, savedVisitDate);

  expect(schema.safeParse(createValues({ visitDate })).success).toBe(expectedSuccess);
});

test.each([
  ['no date changes nothing', { shouldReopen: true }, {}],
  ['a date leaves the status', { nextFollowUp: '2027-02-01' }, { nextFollowUp: '2027-02-01' }],
  [
    'a date can reopen the patient',
    { nextFollowUp: '2027-02-01', shouldReopen: true },
    { nextFollowUp: '2027-02-01', status: 'active' },
  ],
])('in the follow-up of a note, %s', (_, overrides, expectedFields) => {
  expect(getFollowUpFields(createValues(overrides))).toEqual(expectedFields);
});

test.each([
  ['an interval moves with it', '2027-04-12', '2027-04-08'],
  ['any other date stays', '2027-04-13', '2027-04-13'],
  ['no date stays empty', null, null],
])('when the visit date changes, %s', (_, nextFollowUp, expectedDate) => {
  expect(getFollowUpForVisitDate(createValues({ nextFollowUp }), '2027-01-08')).toBe(expectedDate);
});
