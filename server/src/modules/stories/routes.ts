import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute.js';
import {offsetPageQuerySchema} from '../../http/paging.js';
import {getStory} from './getStory.js';
import {listStories} from './listStories.js';
import {storyIdSchema, storyPageSchema, storySchema} from './schemas.js';

export const storyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/stories',
    operationId: 'listStories',
    summary: 'Lists published stories, the newest first',
    query: offsetPageQuerySchema,
    response: storyPageSchema,
    handleRequest: (context, {query}) => listStories(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/stories/:id',
    operationId: 'getStory',
    summary: 'Returns a published story and the titles that it mentions',
    params: z.object({id: storyIdSchema}),
    response: storySchema,
    handleRequest: (context, {params}) => getStory(context, params.id),
  }),
];
