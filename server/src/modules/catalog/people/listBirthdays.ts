import {sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import type {Queryable} from '../../../db/database.js';
import {parseIsoDate, type IsoDate} from '../../../time/brazilDate.js';
import type {Birthday} from './schemas.js';

const DAY_COUNT = 30;
const MAX_PEOPLE_PER_DAY = 8;
const MAX_PEOPLE_COUNT = 16;
/** An older person is taken to lack a recorded date of death. */
const MAX_AGE = 105;
const FEBRUARY_29 = 229;
const MARCH_1 = 301;

/** In a common year, a 29 February birthday falls on 1 March. */
function listCalendarDays(today: IsoDate): {date: IsoDate; monthDay: number}[] {
  return range(DAY_COUNT).flatMap(dayIndex => {
    const day = parseIsoDate(today).plus({days: dayIndex});
    const monthDay = day.month * 100 + day.day;
    const monthDays =
      monthDay === MARCH_1 && !day.isInLeapYear
        ? [FEBRUARY_29, MARCH_1]
        : [monthDay];
    return monthDays.map(monthDay => ({date: day.toISODate(), monthDay}));
  });
}

/** Lists living people by their next birthday, the most popular first within a day. */
export async function listBirthdays(
  database: Queryable,
  today: IsoDate,
): Promise<Birthday[]> {
  // The month and day expression must equal that of the `people_birthday` index.
  const {rows} = await database.execute<Birthday>(sql`
    SELECT id, name, profile_path AS "profilePath", days.date::text, age
    FROM json_to_recordset(${JSON.stringify(listCalendarDays(today))})
      AS days (date date, "monthDay" int)
    CROSS JOIN LATERAL (
      SELECT id, name, profile_path, popularity,
        (extract(year FROM days.date) - extract(year FROM birthday))::int AS age
      FROM people
      WHERE extract(month FROM birthday) * 100 + extract(day FROM birthday) = days."monthDay"
        AND deathday IS NULL
        AND birthday < days.date
        AND birthday >= days.date - make_interval(years => ${MAX_AGE})
      ORDER BY popularity DESC NULLS LAST
      LIMIT ${MAX_PEOPLE_PER_DAY}
    ) AS celebrants
    ORDER BY days.date, popularity DESC, id
    LIMIT ${MAX_PEOPLE_COUNT}`);
  return rows;
}
