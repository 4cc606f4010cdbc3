import { createEntries } from '../../test/factories';
import { searchEntries } from './search';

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
