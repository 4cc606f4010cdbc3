import { getLocalTime } from './localTime';

test.each([
  ['Pacific/Kiritimati', { date: '2027-01-01', hour: 0, minute: 30 }],
  ['Asia/Kathmandu', { date: '2026-12-31', hour: 16, minute: 15 }],
  ['UTC', { date: '2026-12-31', hour: 10, minute: 30 }],
  ['Pacific/Pago_Pago', { date: '2026-12-30', hour: 23, minute: 30 }],
])('one instant has its own date and time in %s', (timeZone, expectedTime) => {
  expect(getLocalTime(Date.parse('2026-12-31T10:30:00Z'), timeZone)).toEqual(expectedTime);
});

test.each([
  ['2027-03-14T06:59:00Z', 'America/New_York', { date: '2027-03-14', hour: 1, minute: 59 }],
  ['2027-03-14T07:00:00Z', 'America/New_York', { date: '2027-03-14', hour: 3, minute: 0 }],
  ['2027-03-15T04:00:00Z', 'America/New_York', { date: '2027-03-15', hour: 0, minute: 0 }],
  ['2027-10-31T22:59:00Z', 'Europe/Paris', { date: '2027-10-31', hour: 23, minute: 59 }],
  ['2027-10-31T23:00:00Z', 'Europe/Paris', { date: '2027-11-01', hour: 0, minute: 0 }],
  ['2027-09-05T04:00:00Z', 'America/Santiago', { date: '2027-09-05', hour: 1, minute: 0 }],
])('%s follows the daylight-saving change in %s', (timestamp, timeZone, expectedTime) => {
  expect(getLocalTime(Date.parse(timestamp), timeZone)).toEqual(expectedTime);
});
