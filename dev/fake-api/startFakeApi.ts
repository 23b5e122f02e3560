import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import express, {Router, type RequestHandler} from 'express';
import {createDefaultRoutes} from './createDefaultRoutes';
import {FakeRefusal, type FakeHandler} from './FakeRoutes';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Fault {
  /** Without a route, the fault applies to all of them. */
  route?: string;
  delayMs?: number;
  /** Closes the connection without an answer. */
  isUnreachable?: boolean;
  refusal?: {status: number; code?: string; message?: string};
}

export interface RecordedRequest {
  route: string;
  path: string;
  query: unknown;
  body: unknown;
  authorization?: string;
  language?: string;
}

export interface FakeApi {
  url: string;
  /** Returns the requests received, faulted ones included. */
  getRequests(route?: string): RecordedRequest[];
  setHandler(route: string, handler: FakeHandler): void;
  setFault(fault: Fault | null): void;
  close(): void;
}

/** An in-memory HTTP server with canned data. It has no game rules. */
export async function startFakeApi(): Promise<FakeApi> {
  const router = Router();
  const handlers = new Map<string, FakeHandler>();
  const requests: RecordedRequest[] = [];
  let currentFault: Fault | null = null;

  function createRequestHandler(
    route: string,
  ): RequestHandler<Record<string, string>> {
    return async (request, response) => {
      const {query, body, headers} = request;
      requests.push({
        route,
        path: decodeURIComponent(request.path),
        query: {...query},
        body,
        authorization: headers.authorization,
        language: headers['accept-language'],
      });

      const fault =
        (currentFault?.route ?? route) === route ? currentFault : null;
      if (fault?.delayMs) {
        await sleep(fault.delayMs, null, {ref: false});
      }
      if (fault?.isUnreachable) {
        request.socket.destroy();
      } else if (fault?.refusal) {
        const {status, code = 'refused', message = 'Recusado.'} = fault.refusal;
        response.status(status).json({code, message});
      } else {
        const result = await handlers.get(route)?.(request);
        if (result instanceof FakeRefusal) {
          response
            .status(result.status)
            .json({code: result.code, message: result.message});
        } else {
          response.status(result === undefined ? 204 : 200).json(result);
        }
      }
    };
  }

  function setHandler(route: string, handler: FakeHandler): void {
    const [method = '', path = ''] = route.split(' ');
    if (!handlers.has(route)) {
      router[method.toLowerCase() as Method](path, createRequestHandler(route));
    }
    handlers.set(route, handler);
  }

  for (const [route, handler] of Object.entries(createDefaultRoutes())) {
    setHandler(route, handler);
  }
  const server = express()
    .use(express.json({limit: '20mb'}), router)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getRequests: route =>
      requests.filter(
        request => route === undefined || request.route === route,
      ),
    setHandler,
    setFault: fault => {
      currentFault = fault;
    },
    close: () => server.close().closeAllConnections(),
  };
}
