import {defineRoute, type Route} from '../../http/defineRoute.js';
import {getLastTitle} from './getLastTitle.js';
import {resumeChangeSchema, resumeStateSchema} from './schemas.js';
import {updateResume} from './updateResume.js';

export const resumeRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/resume',
    operationId: 'updateResume',
    summary: 'Records the last title viewed; the latest view wins',
    body: resumeChangeSchema,
    handleRequest: (context, {body}) => updateResume(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/resume',
    operationId: 'getResume',
    summary: 'Returns the last title viewed on any device',
    response: resumeStateSchema,
    handleRequest: async context => ({lastTitle: await getLastTitle(context)}),
  }),
];
