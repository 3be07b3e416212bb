/** The `YYYY-MM-DD` date `dayOffset` days from today, in the simulated phone's time zone. */
export function getCalendarDate(dayOffset: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}
