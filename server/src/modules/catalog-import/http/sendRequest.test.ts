import {gzipSync} from 'node:zlib';
import {expect, it, onTestFinished, vi} from 'vitest';
import {startHttpServer} from '../../../http/startHttpServer.js';
import {sendRequest} from './sendRequest.js';

async function sendRequestTo(handleRequest, timeoutMs = 30_000) {
  const server = await startHttpServer(handleRequest);
  onTestFinished(server.close);
  return String(await sendRequest(server.url, {timeoutMs}));
}

it('asks for gzip and decompresses the body', async () => {
  const body = await sendRequestTo((request, response) =>
    response
      .writeHead(200, {'content-encoding': request.headers['accept-encoding']})
      .end(gzipSync('Matinê')),
  );

  expect(body).toBe('Matinê');
});

it('follows a redirect', async () => {
  const body = await sendRequestTo(({url}, response) =>
    url === '/'
      ? response.writeHead(302, {location: '/moved'}).end()
      : response.end(url),
  );

  expect(body).toBe('/moved');
});

it.each(['10', 'Mon, 11 Jan 2027 12:00:10 GMT'])(
  'reads Retry-After: %s',
  async retryAfter => {
    vi.setSystemTime('2027-01-11T12:00:00Z');
    onTestFinished(() => void vi.useRealTimers());

    const result = sendRequestTo((_request, response) =>
      response.writeHead(429, {'retry-after': retryAfter}).end(),
    );

    await expect(result).rejects.toMatchObject({
      statusCode: 429,
      retryAfterMs: 10_000,
    });
  },
);

it('times out on a body that never ends', async () => {
  const result = sendRequestTo((_request, response) => response.write('{'), 50);

  await expect(result).rejects.toThrow('Timeout');
});
