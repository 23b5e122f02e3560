import {sql} from 'drizzle-orm';
import {range, uniq} from 'es-toolkit';
import {afterAll, expect, it} from 'vitest';
import {createTestDatabase} from '../../test/testDatabase.js';
import {memoizePerDatabase} from './memoizePerDatabase.js';
import {awardedPeriods} from './schema/trophies.js';

const {database, drop} = await createTestDatabase();
afterAll(drop);

const getInsertQuery = memoizePerDatabase(queryable =>
  queryable
    .insert(awardedPeriods)
    .values({period: sql.placeholder('period')})
    .prepare('insert_period'),
);

it('reuses a statement in the next transaction on the same connection', async () => {
  const getStatement = () =>
    database.transaction(async transaction => getInsertQuery(transaction));

  expect(uniq([await getStatement(), await getStatement()])).toHaveLength(1);
});

it("runs a statement in the caller's transaction, among concurrent ones", async () => {
  await getInsertQuery(database).execute({period: 'outside'});

  await Promise.allSettled(
    range(4).map(index =>
      database.transaction(async transaction => {
        await getInsertQuery(transaction).execute({period: String(index)});
        if (index % 2 === 1) {
          transaction.rollback();
        }
      }),
    ),
  );

  const rows = await database.select().from(awardedPeriods);
  expect(rows.map(row => row.period).sort()).toEqual(['0', '2', 'outside']);
});
