import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {definePublicRoute, type Route} from '../../http/defineRoute.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answers 200 when the database answers',
    response: z.object({status: z.string()}).meta({id: 'Health'}),
    handleRequest: async ({database}) => {
      await database.execute(sql`SELECT 1`);
      return {status: 'ok'};
    },
  }),
];
