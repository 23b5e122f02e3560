import {defineRoute, type Route} from '../../http/defineRoute.js';
import {optionalEditTimesSchema, rewardSchema} from '../sync/schemas.js';
import {deleteRating} from './deleteRating.js';
import {listLibraryTitles} from './listLibraryTitles.js';
import {saveRating} from './saveRating.js';
import {
  interactionChangeSchema,
  libraryPageSchema,
  libraryParamsSchema,
  libraryQuerySchema,
  ratingChangeSchema,
  titleParamsSchema,
} from './schemas.js';
import {updateInteraction} from './updateInteraction.js';

export const ratingRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/interactions/:titleId',
    operationId: 'updateInteraction',
    summary: 'Sets favorite, watched or both; the latest edit of a field wins',
    params: titleParamsSchema,
    body: interactionChangeSchema,
    response: rewardSchema,
    handleRequest: (context, {params, body}) =>
      updateInteraction(context, params.titleId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/ratings',
    operationId: 'saveRating',
    summary: 'Creates or replaces a rating and marks the title watched',
    body: ratingChangeSchema,
    response: rewardSchema,
    handleRequest: (context, {body}) => saveRating(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/ratings/:titleId',
    operationId: 'deleteRating',
    summary: 'Deletes a rating and its review',
    params: titleParamsSchema,
    query: optionalEditTimesSchema,
    handleRequest: (context, {params, query}) =>
      deleteRating(context, {...params, ...query}),
  }),
  defineRoute({
    method: 'get',
    path: '/library/:list',
    operationId: 'listLibraryTitles',
    summary: "Lists the user's rated, watched or favorite titles, newest first",
    params: libraryParamsSchema,
    query: libraryQuerySchema,
    response: libraryPageSchema,
    handleRequest: (context, {params, query}) =>
      listLibraryTitles(context, params.list, query.cursor),
  }),
];
