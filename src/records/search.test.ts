import * as fc from 'fast-check';

import { createEntries } from '../../test/testStores';
import { addDays } from '../dates/calendarDate';
import { getFollowUpStatus } from './followUp';
import {
  filterEntries,
  findSameFileNumber,
  findSameName,
  getFilteredOutMatches,
  searchEntries,
} from './search';

const TODAY = '2027-01-12';

const getNames = (entries) => entries.map((entry) => entry.patient.name);

describe('search', () => {
  const entries = createEntries(
    { name: 'Anders Ångström', fileNumber: 'F-001', diagnosis: 'Asthma' },
    { name: 'Bell', fileNumber: 'F-002', diagnosis: 'Gout', clinicalSummary: 'Smoker' },
  );

  test.each([
    ['part of a name', 'angs', ['Anders Ångström']],
    ['a file number', 'f-002', ['Bell']],
    ['a diagnosis', 'sthm', ['Anders Ångström']],
    ['words in any order across fields', 'asthma 001 anders', ['Anders Ångström']],
    ['a name typed with a comma', 'Ångström, Anders', ['Anders Ångström']],
    ['everyone when blank', '  ', ['Anders Ångström', 'Bell']],
    ['nobody when one word is missing', 'bell asthma', []],
    ['nobody by the clinical summary', 'smoker', []],
    ['nobody by a word that spans two fields', 'bellf', []],
    ['nobody by regular expression syntax', '.*', []],
  ])('it finds %s', (_name, searchText, expectedNames) => {
    expect(getNames(searchEntries(entries, searchText))).toEqual(expectedNames);
  });

  const countMatches = (name, searchText) =>
    searchEntries(createEntries({ name }), searchText).length;

  test.each([
    ['case', 'BELL', 'bell'],
    ['Cyrillic case', 'ИВАНОВ', 'иванов'],
    ['Latin accents', 'Nguyễn Thị Hương', 'nguyen thi huong'],
    ['the Unicode normalization form', 'Ame\u0301lie', 'Am\u00E9lie'],
    ['Greek accents and the final sigma', 'Νίκος', 'ΝΙΚΟΣ'],
    ['ø', 'Søren', 'soren'],
    ['ł', 'Łukasz', 'lukasz'],
    ['đ', 'Đorđević', 'dordevic'],
    ['ß', 'Strauß', 'strauss'],
    ['æ and œ', 'Sæther Lebœuf', 'saether leboeuf'],
    ['þ and ð', 'Þórður', 'thordur'],
    ['the Turkish dotted and dotless i', 'İpek Yıldız', 'ipek yildiz'],
    ['West African letters', 'Ɗanjuma Ƴarima Ɲuman Ɖela', 'danjuma yarima numan dela'],
    ['Arabic vowel points', 'مُحَمَّد', 'محمد'],
    ['hamza on alef', 'أحمد إبراهيم آمنة', 'احمد ابراهيم امنة'],
    ['hamza on waw and yeh', 'فؤاد عائشة', 'فواد عايشة'],
    ['Hebrew vowel points', 'שָׂרָה', 'שרה'],
    ['a typographic apostrophe', 'O’Brien', "o'brien"],
    ['a grave accent used as an apostrophe', 'O`Brien', "o'brien"],
    ['a transliteration apostrophe', 'Saʿid', "sa'id"],
    ['Arabic-Indic digits', '١٢٣', '123'],
    ['Persian digits', '۴۵۶', '456'],
    ['Devanagari digits', '७८९', '789'],
    ['Thai digits', '๑๒๓', '123'],
    ['full-width digits', '１２３', '123'],
  ])('it ignores %s, in the record and in the search text', (_name, text, otherText) => {
    expect([countMatches(text, otherText), countMatches(otherText, text)]).toEqual([1, 1]);
  });

  test.each([
    ['Devanagari vowel signs', 'कुमार', 'कमार'],
    ['Tamil vowel signs', 'குமார்', 'கமார்'],
    ['Thai vowel signs', 'สุดา', 'สดา'],
    ['hiragana voicing marks', 'やまだ', 'やまた'],
    ['katakana voicing marks', 'ハバ', 'ハパ'],
    ['Cyrillic й and и', 'Андрей', 'Андреи'],
  ])('it keeps %s apart', (_name, text, otherText) => {
    expect([countMatches(text, otherText), countMatches(otherText, text)]).toEqual([0, 0]);
  });
});

describe('filters', () => {
  const entries = createEntries(
    { name: 'Done', nextFollowUp: '2027-01-10', status: 'completed' },
    { name: 'Yesterday', nextFollowUp: '2027-01-11' },
    { name: 'Today', nextFollowUp: '2027-01-12' },
    { name: 'Day 14', nextFollowUp: '2027-01-26' },
    { name: 'Day 15', nextFollowUp: '2027-01-27' },
    { name: 'No date' },
  );

  test.each([
    ['all', ['Done', 'Yesterday', 'Today', 'Day 14', 'Day 15', 'No date']],
    ['active', ['Yesterday', 'Today', 'Day 14', 'Day 15', 'No date']],
    ['upcoming', ['Today', 'Day 14']],
    ['overdue', ['Yesterday']],
    ['completed', ['Done']],
    ['noDate', ['No date']],
  ])('%s lists %j', (filter, expectedNames) => {
    expect(getNames(filterEntries(entries, TODAY)[filter])).toEqual(expectedNames);
  });

  test('every active patient is in exactly one of overdue, upcoming, later and no date', () => {
    const date = fc.integer({ min: -20, max: 20 }).map((dayCount) => addDays(TODAY, dayCount));
    const fields = fc.record({
      status: fc.constantFrom('active', 'completed'),
      nextFollowUp: fc.option(date),
    });

    fc.assert(
      fc.property(fc.array(fields), date, (patients, today) => {
        const { all, overdue, upcoming, noDate } = filterEntries(createEntries(...patients), today);
        const later = all.filter(({ patient }) => getFollowUpStatus(patient, today) === 'later');

        expect([...overdue, ...upcoming, ...later, ...noDate]).toEqual(
          all.filter(({ patient }) => patient.status === 'active'),
        );
      }),
    );
  });

  test.each([
    ['all', '', { filteredOutCount: 0 }],
    ['active', '', { filteredOutCount: 1, otherFilter: 'completed' }],
    ['completed', '', { filteredOutCount: 5, otherFilter: 'active' }],
    ['overdue', '', { filteredOutCount: 5, otherFilter: 'all' }],
    ['overdue', 'day', { filteredOutCount: 3, otherFilter: 'active' }],
  ])('%s with search text "%s" hides %j', (filter, searchText, expectedResult) => {
    const matches = filterEntries(searchEntries(entries, searchText), TODAY);

    expect(getFilteredOutMatches(matches, filter)).toMatchObject(expectedResult);
  });
});

describe('duplicates', () => {
  const entries = createEntries(
    { id: 'amelie', name: 'Amélie Laurent', fileNumber: 'F-001 ' },
    { id: 'bell', name: 'Bell', fileNumber: ' ' },
  );

  test.each([
    ['matches trimmed and without case', ' f-001', 'other', 'amelie'],
    ['does not match part of another', 'F-00', 'other', undefined],
    ['does not match when blank', '', 'other', undefined],
    ['does not match the patient being edited', 'F-001', 'amelie', undefined],
  ])('a file number %s', (_title, fileNumber, excludedId, expectedId) => {
    expect(findSameFileNumber(entries, fileNumber, excludedId)?.id).toBe(expectedId);
  });

  test.each([
    ['matches without case, accents or extra spaces', ' amelie  LAURENT ', 'other', 'amelie'],
    ['matches in another word order', 'Laurent, Amélie', 'other', 'amelie'],
    ['does not match part of another', 'Amélie', 'other', undefined],
    ['does not match when blank', ' ', 'other', undefined],
    ['does not match the patient being edited', 'Bell', 'bell', undefined],
  ])('a name %s', (_title, name, excludedId, expectedId) => {
    expect(findSameName(entries, name, excludedId)?.id).toBe(expectedId);
  });
});
