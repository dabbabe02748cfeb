/** A time zone whose midnight is at least five hours away, so that no local date or daily quota changes in a test. */
export const TEST_TIME_ZONE = new Date().getUTCHours() < 18 ? 'Europe/London' : 'America/New_York';
