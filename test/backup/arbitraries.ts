import * as fc from 'fast-check';

import { isNotBlank } from '../../src/records/fields';
import { createNote, createPatient } from '../factories';

// Characters that JSON, UTF-8, line splitting or normalization treat specially.
const SPECIAL_CHARACTERS = [
  ...['\n', '\r', '\t', '\0', '\u001B', '\u007F', '\u0085', '\u2028', '\u2029', ' ', '\u00A0'],
  ...['"', '\\', '\uFEFF', '\uFFFD', '\uFFFF', '\u200D', '\u202E', '\u0301', '\uD83D', '\uDC4D'],
  ...['é', 'ß', 'Ж', 'ش', 'ש', 'क', 'ก', '語', '한', '👍', '𠮷'],
];

const characterArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);

/** Short text, or a short pattern repeated to exactly `maxLength` code points. */
function createTextArbitrary(maxLength: number) {
  const shortText = fc.string({ unit: characterArbitrary, maxLength: 20 });
  const longestText = shortText
    .filter((pattern) => pattern !== '')
    .map((pattern) => {
      // Twice `maxLength`, because unpaired surrogates can pair up across repetitions.
      const repeatedText = pattern.repeat(Math.ceil((2 * maxLength) / Array.from(pattern).length));
      return Array.from(repeatedText).slice(0, maxLength).join('');
    });
  return fc.oneof({ arbitrary: shortText, weight: 3 }, { arbitrary: longestText, weight: 1 });
}

function createDateArbitrary(maxDate: string) {
  return fc
    .date({ min: new Date('1900-01-01'), max: new Date(maxDate), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
}

/** The values that the patient form accepts on 12 January 2027. */
export const patientFieldsArbitrary = fc.record({
  name: createTextArbitrary(120).filter(isNotBlank),
  fileNumber: createTextArbitrary(40),
  birthYear: fc.option(fc.integer({ min: 1890, max: 2027 })),
  ageYears: fc.option(fc.integer({ min: 0, max: 130 })),
  sex: fc.constantFrom('F', 'M', 'Other', null),
  diagnosis: createTextArbitrary(200),
  clinicalSummary: createTextArbitrary(5000),
  managementPlan: createTextArbitrary(5000),
  status: fc.constantFrom('active', 'completed'),
  nextFollowUp: fc.option(createDateArbitrary('2100-12-31')),
});

/** The values that the note editor accepts on 12 January 2027. */
export const noteFieldsArbitrary = fc.record({
  visitDate: createDateArbitrary('2027-01-13'),
  text: createTextArbitrary(5000).filter(isNotBlank),
});

// With few ids and instants, two record sets often share ids, tie and contain orphan notes.
const idArbitrary = fc.nat(5).map((index) => `10000000-0000-4000-8000-00000000000${index}`);
const updatedAtArbitrary = fc.constantFrom(
  '2026-12-01T09:00:00.000Z',
  '2026-12-01T14:30:00+05:30',
  '2026-12-01T05:00:00-05:00',
  '2026-12-01T12:00:00+05:30',
);
const labelArbitrary = fc.constantFrom('A', 'B', 'C');

export const recordSetArbitrary = fc.record({
  patients: fc.uniqueArray(
    fc
      .record({ id: idArbitrary, name: labelArbitrary, updatedAt: updatedAtArbitrary })
      .map(createPatient),
    { selector: (patient) => patient.id },
  ),
  notes: fc.uniqueArray(
    fc
      .record({
        id: idArbitrary,
        patientId: idArbitrary,
        text: labelArbitrary,
        updatedAt: updatedAtArbitrary,
      })
      .map(createNote),
    { selector: (note) => note.id },
  ),
});
