/** `YYYY-MM-DD`. It names the same day in every time zone, and sorts as text. */
export type CalendarDay = string;

/** `HH:MM`, on the 24-hour clock. */
export type TimeOfDay = string;

const MINUTES_PER_DAY = 24 * 60;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Built from local parts: `toISOString` would give yesterday on a Tokyo morning. */
export function calendarDayOf(date: Date): CalendarDay {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function timeOfDayOf(date: Date): TimeOfDay {
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** That day and time on the phone's own clock. */
export function localDate(day: CalendarDay, time: TimeOfDay = '12:00'): Date {
  return new Date(`${day}T${time}:00`);
}

/** Wraps at midnight. */
export function addMinutes(time: TimeOfDay, minutes: number): TimeOfDay {
  const start = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const end = (start + minutes) % MINUTES_PER_DAY;
  return `${twoDigits(Math.floor(end / 60))}:${twoDigits(end % 60)}`;
}
