import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerOptions,
} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface RunningServer {
  url: string;
  /** Resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

/** Port 0 selects a free port. */
export async function startHttpServer(
  app: RequestListener,
  host = '127.0.0.1',
  port = 0,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const server = createServer(options, app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      // `server.close` ends idle connections only, and a proxy can keep one busy indefinitely.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await once(server.close(), 'close');
    },
  };
}
