import {isPlainObject} from 'es-toolkit';
import type {Route} from '../src/http/defineRoute.js';

export interface RouteRequest {
  token?: string;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Replaces the JSON of `body`. */
  rawBody?: string;
  headers?: Record<string, string>;
}

/** Leaves `%` as it is, so that a value can hold invalid percent-encoding. */
function encodeValue(value: unknown): string {
  const text = isPlainObject(value) ? JSON.stringify(value) : String(value);
  return encodeURIComponent(text.toWellFormed()).replaceAll('%25', '%');
}

export async function sendRouteRequest(
  {url}: {url: string},
  {contract}: Route,
  {token, params = {}, query = {}, body, rawBody, headers}: RouteRequest,
): Promise<{status: number; text: string}> {
  const path = contract.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeValue(params[name]),
  );
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${encodeValue(value)}`),
  );
  const response = await fetch(`${url}${path}?${queryPairs.join('&')}`, {
    method: contract.method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
      ...headers,
    },
    body: rawBody ?? JSON.stringify(body),
  });
  return {status: response.status, text: await response.text()};
}
