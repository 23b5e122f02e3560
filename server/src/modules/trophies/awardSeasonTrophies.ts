import {notInArray} from 'drizzle-orm';
import {rankingHistogram} from '../../db/schema/rankings.js';
import {awardedPeriods} from '../../db/schema/trophies.js';
import type {JobContext} from '../../jobs/job.js';
import {getPeriodEnd} from '../rankings/periods.js';
import {awardPeriodTrophies} from './awardPeriodTrophies.js';

/** Awards every closed period that has not been awarded, including those of missed runs. */
export async function awardSeasonTrophies({
  database,
  clock,
}: JobContext): Promise<{closedPeriods: string[]}> {
  const now = clock.getCurrentTime();
  const rows = await database
    .selectDistinct({period: rankingHistogram.period})
    .from(rankingHistogram)
    .where(
      notInArray(
        rankingHistogram.period,
        database.select().from(awardedPeriods),
      ),
    )
    .orderBy(rankingHistogram.period);
  const closedPeriods = rows
    .map(row => row.period)
    .filter(period => {
      const endTime = getPeriodEnd(period);
      return endTime !== null && endTime <= now;
    });
  for (const period of closedPeriods) {
    await database.transaction(transaction =>
      awardPeriodTrophies(transaction, period, now),
    );
  }
  return {closedPeriods};
}
