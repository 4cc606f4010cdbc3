import { createNote } from '../../test/factories';
import {
  getLastVisitDate,
  getMaxVisitDate,
  isMissedVisitNote,
  isVisitDateAllowed,
  sortNotesNewestFirst,
  visitNoteSchema,
} from './visitNote';

const createNotes = (...overrides) =>
  overrides.map((fields) => createNote({ patientId: 'patient', ...fields }));

test.each([
  ['5,000 characters', true, 'a'.repeat(5000)],
  ['5,001 characters', false, 'a'.repeat(5001)],
  ['whitespace', false, ' \n'],
])('a text of %s is valid: %s', (_name, isValid, text) => {
  expect(visitNoteSchema.safeParse(createNotes({ text })[0]).success).toBe(isValid);
});

test.each([
  ['1999-01-01', true],
  ['2027-01-13', true],
  ['2027-01-14', false],
])('on 12 January 2027, a visit dated %s is allowed: %s', (visitDate, isAllowed) => {
  expect(isVisitDateAllowed(visitDate, '2027-01-12')).toBe(isAllowed);
});

test('the latest visit date is tomorrow', () => {
  expect(getMaxVisitDate('2027-12-31')).toBe('2028-01-01');
});

test('notes sort by visit date, then by creation instant, newest first', () => {
  const notes = createNotes(
    { text: 'Third', visitDate: '2027-01-01', createdAt: '2027-02-01T00:00:00Z' },
    { text: 'Second', visitDate: '2027-01-02', createdAt: '2027-01-02T12:00:00+05:00' },
    { text: 'First', visitDate: '2027-01-02', createdAt: '2027-01-02T09:00:00Z' },
  );

  expect(sortNotesNewestFirst(notes).map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
});

test.each([
  ['Did not attend.', true],
  ['Did not attend. Phoned twice.', true],
  ['Rendez-vous non honoré.', true],
  ['Did not attend physiotherapy.', false],
  ['Seen today. Did not attend.', false],
])('"%s" is a missed visit: %s', (text, isMissed) => {
  expect(isMissedVisitNote({ text })).toBe(isMissed);
});

describe('the last visit', () => {
  const missedVisit = { visitDate: '2027-01-09', text: 'Did not attend.' };

  test('is the greatest visit date', () => {
    const notes = createNotes({ visitDate: '2027-01-05' }, { visitDate: '2027-01-01' });

    expect(getLastVisitDate(notes)).toBe('2027-01-05');
  });

  test('ignores a later missed visit', () => {
    const notes = createNotes({ visitDate: '2027-01-05' }, missedVisit);

    expect(getLastVisitDate(notes)).toBe('2027-01-05');
  });

  test('is null when every visit was missed', () => {
    expect(getLastVisitDate(createNotes(missedVisit))).toBeNull();
  });
});
