import { createEntries, createPatient } from '../../test/factories';
import { getLocalTime } from '../dates/localTime';
import {
  addInterval,
  findInterval,
  FOLLOW_UP_INTERVALS,
  getDueCount,
  getFollowUpStatus,
  getFollowUpWarnings,
  getReachedFollowUpDate,
} from './followUp';

const TODAY = '2027-01-12';

describe('follow-up status', () => {
  test.each([
    ['yesterday', '2027-01-11', 'overdue'],
    ['today', '2027-01-12', 'upcoming'],
    ['in 14 days', '2027-01-26', 'upcoming'],
    ['in 15 days', '2027-01-27', 'later'],
    ['on no date', null, 'noDate'],
  ])('an active patient due %s (%s) is %s', (_name, nextFollowUp, expectedStatus) => {
    expect(getFollowUpStatus(createPatient({ nextFollowUp }), TODAY)).toBe(expectedStatus);
  });

  test.each(['2027-01-11', '2027-01-12', null])('completed beats the date %s', (nextFollowUp) => {
    expect(getFollowUpStatus({ status: 'completed', nextFollowUp }, TODAY)).toBe('completed');
  });

  test.each([
    ['Pacific/Auckland', 'overdue'],
    ['America/Los_Angeles', 'upcoming'],
  ])('at 12:00 UTC on the due date, a patient in %s is %s', (timeZone, expectedStatus) => {
    const today = getLocalTime(Date.parse('2027-01-12T12:00:00Z'), timeZone).date;

    expect(getFollowUpStatus(createPatient({ nextFollowUp: TODAY }), today)).toBe(expectedStatus);
  });

  test.each([
    ['2027-04-03', 'upcoming'],
    ['2027-04-04', 'later'],
  ])('across a daylight-saving change, %s is %s', (nextFollowUp, expectedStatus) => {
    const today = getLocalTime(Date.parse('2027-03-20T23:30:00+01:00'), 'Europe/Paris').date;

    expect(getFollowUpStatus(createPatient({ nextFollowUp }), today)).toBe(expectedStatus);
  });
});

describe('intervals', () => {
  test('they are 1, 2, 4 and 6 weeks and 3, 6 and 12 months, clamped to the month', () => {
    expect(FOLLOW_UP_INTERVALS.map((interval) => addInterval('2026-08-31', interval))).toEqual([
      '2026-09-07',
      '2026-09-14',
      '2026-09-28',
      '2026-10-12',
      '2026-11-30',
      '2027-02-28',
      '2027-08-31',
    ]);
  });

  test.each([
    ['2027-01-26', { count: 2, unit: 'week' }],
    ['2027-01-27', undefined],
    [null, undefined],
  ])('the interval from today to %s is %j', (endDate, expectedInterval) => {
    expect(findInterval(TODAY, endDate)).toEqual(expectedInterval);
  });
});

describe('due count', () => {
  const entries = createEntries(
    { nextFollowUp: '2027-01-11' },
    { nextFollowUp: TODAY, id: 'edited', name: 'Aaron' },
    { nextFollowUp: TODAY, name: '山田' },
    { nextFollowUp: TODAY, status: 'completed' },
    { nextFollowUp: '2027-01-13' },
    { nextFollowUp: null },
  );

  test('it counts the active patients due on the date', () => {
    expect(getDueCount(entries, TODAY)).toBe(2);
  });

  test('it leaves out the excluded patient', () => {
    expect(getDueCount(entries, TODAY, 'edited')).toBe(1);
  });

  test('it is 0 on a date without patients', () => {
    expect(getDueCount(entries, '2027-01-14')).toBe(0);
  });
});

describe('warnings', () => {
  const NO_WARNINGS = { seenWithoutRebookingOn: null, isDateIgnored: false };
  const SEEN_TODAY = { seenWithoutRebookingOn: TODAY };

  test.each([
    ['an active patient without a date', 'active', null, TODAY, {}],
    ['a visit on the follow-up date', 'active', TODAY, TODAY, SEEN_TODAY],
    ['a visit after the follow-up date', 'active', '2027-01-05', TODAY, SEEN_TODAY],
    ['a completed patient with a date', 'completed', TODAY, TODAY, { isDateIgnored: true }],
  ])('%s has one warning', (_name, status, nextFollowUp, lastVisitDate, warning) => {
    expect(getFollowUpWarnings({ status, nextFollowUp }, lastVisitDate)).toEqual({
      ...NO_WARNINGS,
      ...warning,
    });
  });

  test.each([
    ['a visit before the follow-up date', 'active', '2027-01-13', TODAY],
    ['a patient who was never seen', 'active', TODAY, null],
    ['a completed patient without a date', 'completed', null, TODAY],
  ])('%s has no warning', (_name, status, nextFollowUp, lastVisitDate) => {
    expect(getFollowUpWarnings({ status, nextFollowUp }, lastVisitDate)).toEqual(NO_WARNINGS);
  });
});

test.each([
  ['active', '2027-01-11', '2027-01-11'],
  ['active', '2027-01-12', '2027-01-12'],
  ['active', '2027-01-13', null],
  ['active', null, null],
  ['completed', '2027-01-11', null],
])('with status %s and date %s, the missable date is %s', (status, nextFollowUp, expectedDate) => {
  expect(getReachedFollowUpDate({ status, nextFollowUp }, TODAY)).toBe(expectedDate);
});
