import {isUndefined, omitBy} from 'es-toolkit';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiParameters,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import {errorResponseSchema} from './commonSchemas.js';
import type {Route} from './defineRoute.js';

function toOperation({contract, isPublic}: Route): ZodOpenApiOperationObject {
  const {operationId, summary, params, query, body, response} = contract;
  return {
    operationId,
    summary,
    security: isPublic ? [] : [{bearer: []}],
    requestParams: omitBy(
      {path: params, query},
      isUndefined,
    ) as ZodOpenApiParameters,
    requestBody: body && {
      required: true,
      content: {'application/json': {schema: body}},
    },
    responses: {
      ...(response
        ? {
            200: {
              description: 'OK',
              content: {'application/json': {schema: response}},
            },
          }
        : {204: {description: 'No content'}}),
      default: {
        description: 'Error',
        content: {'application/json': {schema: errorResponseSchema}},
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.contract.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.contract.method]: toOperation(route)};
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Matinê API',
      version: '1.0.0',
      description:
        'Text follows `Accept-Language`: pt (the default), en or es.',
    },
    components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    paths,
  });
}
