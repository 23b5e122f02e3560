/** A calendar date without a time, as `YYYY-MM-DD`. `Date` parses it as midnight UTC. */
export type IsoDate = string;

const DAY_MS = 24 * 60 * 60 * 1000;

function toUtcDate(timeMs: number): IsoDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the date of `instant` in the device's time zone. */
export function toDeviceDate(instant: Date): IsoDate {
  return toUtcDate(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()),
  );
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
