import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {offsetPageQuerySchema} from '../../http/paging.js';
import {getIndexes} from './indexes/getIndexes.js';
import {listFranchises} from './indexes/listFranchises.js';
import {catalogIndexesSchema, franchisePageSchema} from './indexes/schemas.js';
import {getPerson} from './people/getPerson.js';
import {personDetailsSchema} from './people/schemas.js';
import {listReleases} from './releases/listReleases.js';
import {releasePageSchema, releaseQuerySchema} from './releases/schemas.js';
import {getSeason} from './title/getSeason.js';
import {getTitle} from './title/getTitle.js';
import {seasonSchema, titleDetailsSchema} from './title/schemas.js';
import {titleIdSchema} from './titleSummary.js';

const integerParamSchema = z.coerce.number().pipe(z.int32().nonnegative());

export const catalogRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/titles/:id',
    operationId: 'getTitle',
    summary: "Returns a title's whole page, with the user's marks and rating",
    params: z.object({id: titleIdSchema}),
    response: titleDetailsSchema,
    handleRequest: (context, {params}) => getTitle(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/titles/:id/seasons/:seasonNumber',
    operationId: 'getSeason',
    summary: "Returns a season's episodes",
    params: z.object({id: titleIdSchema, seasonNumber: integerParamSchema}),
    response: seasonSchema,
    handleRequest: (context, {params}) =>
      getSeason(context, params.id, params.seasonNumber),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id',
    operationId: 'getPerson',
    summary: "Returns a person's biography and full filmography",
    params: z.object({id: integerParamSchema}),
    response: personDetailsSchema,
    handleRequest: (context, {params}) => getPerson(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/indexes',
    operationId: 'getIndexes',
    summary:
      'Returns genres, decades, countries and dramas with their counts, streaming services and trending titles',
    response: catalogIndexesSchema,
    handleRequest: getIndexes,
  }),
  defineRoute({
    method: 'get',
    path: '/franchises',
    operationId: 'listFranchises',
    summary: 'Lists franchises, the most popular first',
    query: offsetPageQuerySchema,
    response: franchisePageSchema,
    handleRequest: (context, {query}) => listFranchises(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/releases',
    operationId: 'listReleases',
    summary: "Lists this week's releases in Brazil",
    query: releaseQuerySchema,
    response: releasePageSchema,
    handleRequest: (context, {query}) => listReleases(context, query),
  }),
];
