import { getAge } from './age';

test.each([
  ['a typed age is exact in its year', 1969, 58, 2027, { years: 58, isApproximate: false }],
  ['a typed age advances afterwards', 1969, 58, 2028, { years: 59, isApproximate: true }],
  ['a birth year gives an approximate age', 1969, null, 2027, { years: 58, isApproximate: true }],
  ['an age without a birth year stays', null, 58, 2035, { years: 58, isApproximate: false }],
  ['0 is an age', 2027, 0, 2027, { years: 0, isApproximate: false }],
  ['a wrong clock gives no negative age', 2027, null, 2020, { years: 0, isApproximate: true }],
  ['neither field gives no age', null, null, 2027, null],
])('%s', (_title, birthYear, ageYears, currentYear, expectedAge) => {
  expect(getAge({ birthYear, ageYears }, currentYear)).toEqual(expectedAge);
});
