import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const POLL_INTERVAL_MS = 300;

const children: ChildProcess[] = [];

/** When one process ends, all of them do. */
function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', exitCode => process.exit(exitCode ?? 0));
}

function startExpo(args: string[], apiUrl: string): void {
  superviseProcess(
    fork(require.resolve('expo/bin/cli'), ['start', ...args], {
      cwd: ROOT_DIRECTORY,
      // Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
      execArgv: ['--require', 'promise.withresolvers/auto'],
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    }),
  );
}

async function waitForMetro(port: string): Promise<void> {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Requests the preview's bundle, so that the first visit does not wait for Metro. */
async function buildPreview(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1] ?? '';
  await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
    process.exit(1);
  }
  process.on('exit', () => children.forEach(child => child.kill()));
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  const server = superviseProcess(
    fork('dev/main.ts', {cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx']}),
  );
  const [{apiUrl, demoEmail, demoCode}] = await once(server, 'message');

  const isLoopback = ['127.0.0.1', 'localhost'].includes(
    new URL(apiUrl).hostname,
  );
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  startExpo(
    [
      '--dev-client',
      isLoopback ? '--localhost' : '--lan',
      '--port',
      METRO_PORT,
    ],
    apiUrl,
  );
  startExpo(['dev/preview', '--localhost', '--port', PREVIEW_PORT], apiUrl);
  await Promise.all([waitForMetro(METRO_PORT), waitForMetro(PREVIEW_PORT)]);
  console.log('Building the browser preview…');
  await buildPreview(previewUrl).catch(console.warn);

  console.log(`
Matinê is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Metro (phone)    http://localhost:${METRO_PORT}
  Demo login       ${demoEmail}, code ${demoCode}

Any other email signs up; its code is printed here.
`);
}

void startDevelopment();
