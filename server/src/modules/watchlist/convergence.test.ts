import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {setOffers} from '../../../test/catalogFactories.js';
import {
  DAY_MS,
  insertNumberedTitles,
  signInDevice,
} from '../../../test/libraryFactories.js';
import {setUpTestServer} from '../../../test/testServer.js';

const server = await setUpTestServer();
const {database, clock} = server;

const DEVICE_COUNT = 3;
const MAX_LATENCY_MS = 8000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const titleId = fc.constantFrom('movie:1', 'movie:2');
const clockSkews = fc.array(
  fc.oneof(fc.constant(0), fc.integer({min: -DAY_MS, max: DAY_MS})),
  {minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT},
);
const editStep = fc.record({
  run: fc.constant(editTitle),
  deviceIndex,
  titleId,
  deleted: fc.boolean(),
});
const uploadStep = fc.record({
  run: fc.constant(uploadChanges),
  deviceIndex,
  latencyMs: fc.nat(MAX_LATENCY_MS),
  isResponseLost: fc.boolean(),
});
const pullStep = fc.record({run: fc.constant(pullChanges), deviceIndex});
const jobStep = fc.record({
  run: fc.constant(runJob),
  titleId,
  serviceIds: fc.subarray(['netflix']),
});
const stepSequences = fc.array(
  fc.oneof(
    {arbitrary: editStep, weight: 3},
    {arbitrary: uploadStep, weight: 3},
    pullStep,
    jobStep,
  ),
  {minLength: 15, maxLength: 30},
);

async function editTitle(scenario, {deviceIndex, titleId, deleted}) {
  const device = scenario.devices[deviceIndex];
  // Latency hides the order of two devices' edits that are closer than it.
  clock.advanceTime(device === scenario.lastEditor ? 1 : MAX_LATENCY_MS + 100);
  device.queue.push({titleId, deleted, updatedAt: device.getDeviceTime()});
  scenario.lastEditor = device;
  scenario.expectedTitleIds[deleted ? 'delete' : 'add'](titleId);
}

async function uploadChanges(
  scenario,
  {deviceIndex, latencyMs = 0, isResponseLost = false},
) {
  const device = scenario.devices[deviceIndex];
  const upload = {
    clientTimestamp: device.getDeviceTime(),
    changes: device.queue,
  };
  clock.advanceTime(latencyMs);
  await device.api.post('/watchlist/sync').send(upload).expect(200);
  // The next edit can be made while this request is still in flight.
  clock.advanceTime(-latencyMs);
  if (!isResponseLost) {
    device.queue = [];
  }
}

async function pullChanges(scenario, {deviceIndex}) {
  const device = scenario.devices[deviceIndex];
  const {revision, items} = await device.pullWatchlist(device.revision);
  device.revision = revision;
  for (const item of items) {
    if (item.deleted) {
      device.items.delete(item.titleId);
    } else {
      device.items.set(item.titleId, item);
    }
  }
}

async function runJob(_scenario, {titleId, serviceIds}) {
  await setOffers(database, titleId, serviceIds);
  await server.runJob('check-availability');
}

async function runScenario(skews, steps) {
  const email = `${randomUUID()}@example.com`;
  const observer = await signInDevice(server, {
    email,
    enabledTypes: ['availability'],
  });
  const devices = await Promise.all(
    skews.map(async clockSkewMs => ({
      ...(await signInDevice(server, {email, clockSkewMs})),
      queue: [],
      items: new Map(),
    })),
  );
  const scenario = {observer, devices, expectedTitleIds: new Set()};
  const finalSteps = [uploadChanges, pullChanges].flatMap(run =>
    devices.map((_device, deviceIndex) => ({run, deviceIndex})),
  );
  for (const step of [...steps, ...finalSteps]) {
    await step.run(scenario, step);
  }
  return scenario;
}

it('converges on the latest edit with no repeated alert, for any skews, retries and job runs', async () => {
  await insertNumberedTitles(server, 2);

  await fc.assert(
    fc.asyncProperty(clockSkews, stepSequences, async (skews, steps) => {
      const {observer, devices, expectedTitleIds} = await runScenario(
        skews,
        steps,
      );

      const {items} = await observer.pullWatchlist();
      const alerts = await observer.listNotifications();
      expect(new Set(items.map(item => item.titleId))).toEqual(
        expectedTitleIds,
      );
      for (const device of devices) {
        expect(new Set(device.items.values())).toEqual(new Set(items));
      }
      expect(alerts).toHaveLength(
        new Set(alerts.map(alert => alert.titleId)).size,
      );
    }),
    {seed: 20270111, numRuns: 30},
  );
}, 180_000);
