import * as fc from 'fast-check';

import { createEntries } from '../../test/factories';
import { addDays } from '../dates/calendarDate';
import { filterEntries, getFilteredOutMatches } from './filters';
import { getFollowUpStatus } from './followUp';
import { searchEntries } from './search';

const TODAY = '2027-01-12';

const getNames = (entries) => entries.map((entry) => entry.patient.name);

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
