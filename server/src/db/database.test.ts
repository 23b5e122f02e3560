import {afterAll, expect, it} from 'vitest';
import {createTestDatabase} from '../../test/testDatabase.js';

const {database, drop} = await createTestDatabase();
const pool = database.$client;
afterAll(drop);

const runInTransaction = statement =>
  database.transaction(transaction => transaction.execute(statement));

it('releases a connection that is lost before BEGIN', async () => {
  pool.once('acquire', client => client.end());

  await expect(runInTransaction('SELECT 1')).rejects.toThrow('begin');

  expect(pool.idleCount).toBe(pool.totalCount);
});

it('reconnects after PostgreSQL ends a connection during a transaction', async () => {
  await expect(
    runInTransaction('SELECT pg_terminate_backend(pg_backend_pid())'),
  ).rejects.toThrow('Failed query');

  expect((await runInTransaction('SELECT 1')).rowCount).toBe(1);
});
