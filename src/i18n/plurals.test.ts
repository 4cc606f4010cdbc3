import { en } from './en';
import { fr } from './fr';

test.each([
  [0, 0, '0 patients', '0 patient'],
  [1, 1, '1 patient and 1 note', '1 patient et 1 note'],
  [2, 0, '2 patients', '2 patients'],
  [0, 2, '2 notes', '2 notes'],
  [
    10_000,
    1_000_000,
    '10,000 patients and 1,000,000 notes',
    '10\u00A0000 patients et 1\u00A0000\u00A0000 notes',
  ],
])('%d patients and %d notes read "%s" and "%s"', (patientCount, noteCount, english, french) => {
  expect(en.common.formatRecordCounts(patientCount, noteCount)).toBe(english);
  expect(fr.common.formatRecordCounts(patientCount, noteCount)).toBe(french);
});

test.each([
  [0, 'patients', 'patient'],
  [1, 'patient', 'patient'],
  [2, 'patients', 'patients'],
])('the unit after %d is "%s" in English and "%s" in French', (count, english, french) => {
  expect(en.backup.patientsUnit(count)).toBe(english);
  expect(fr.backup.patientsUnit(count)).toBe(french);
});

test.each([
  [1, 'day', '1 jour'],
  [2, 'week', '2 semaines'],
  [1, 'month', '1 mois'],
  [3, 'month', '3 mois'],
  [2, 'year', '2 ans'],
])('the French interval of %d × %s is "%s"', (count, unit, expected) => {
  expect(fr.followUp.formatInterval({ count, unit })).toBe(expected);
});

test.each([
  [-1, 'Last export today', 'Dernier export aujourd’hui'],
  [0, 'Last export today', 'Dernier export aujourd’hui'],
  [1, 'Last export yesterday', 'Dernier export hier'],
  [2, 'Last export 2 days ago', 'Dernier export il y a 2 jours'],
])('an export %d days ago reads "%s" and "%s"', (dayCount, english, french) => {
  expect(en.backup.lastExport(dayCount)).toBe(english);
  expect(fr.backup.lastExport(dayCount)).toBe(french);
});

test.each([
  [fr.list.noDateNotice(1), '1 patient suivi sans'],
  [fr.list.noDateNotice(2), '2 patients suivis sans'],
  [fr.schedule.moved(1, '5 mai'), '1 patient déplacé au'],
  [fr.schedule.moved(2, '5 mai'), '2 patients déplacés au'],
  [fr.import.duplicates(1), '1 élément est répété dans'],
  [fr.import.duplicates(2), '2 éléments sont répétés dans'],
  [fr.followUp.notUndone(1), '1 fiche a été modifiée entre-temps et reste telle quelle'],
  [fr.followUp.notUndone(2), '2 fiches ont été modifiées entre-temps et restent telles quelles'],
])('verbs and adjectives agree with the count in "%s"', (text, expected) => {
  expect(text).toContain(expected);
});
