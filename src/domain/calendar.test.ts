import { addMinutes, calendarDayOf, localDate } from './calendar';

test('an early morning belongs to the local day', () => {
  expect(calendarDayOf(new Date(2026, 6, 18, 0, 30))).toBe('2026-07-18');
});

test('a calendar day comes back the same from a date', () => {
  expect(calendarDayOf(localDate('2028-02-29'))).toBe('2028-02-29');
});

test('times run on past midnight', () => {
  expect(addMinutes('23:50', 15)).toBe('00:05');
});
