import {createFakePushGateway} from '@dev/adapters/createFakePushGateway';
import {createNotification} from '@dev/fake-api/factories/homeFactories';
import {createPushRoutes} from '@dev/fake-api/routes/pushRoutes';
import {startFakeApi} from '@dev/fake-api/startFakeApi';
import {setApiUrl} from '@/services/api/apiClient';
import {receivePushMessages} from './receivePushMessages';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const OUTBOX = [createNotification({id: '1'}), createNotification({id: '2'})];

let api;
let gateway;

beforeEach(async () => {
  api = await startFakeApi();
  Object.entries(createPushRoutes(OUTBOX)).forEach(entry =>
    api.setHandler(...entry),
  );
  setApiUrl(api.url);
  gateway = createFakePushGateway();
});

afterEach(() => api.close());

const getRegisteredTokens = () =>
  api.getRequests('PUT /push-token').map(({body}) => body.pushToken);

it('acknowledges the displayed messages with its token', async () => {
  await receivePushMessages(gateway);

  expect(api.getRequests(ACKNOWLEDGE_ROUTE)[0].body).toEqual({
    pushToken: getRegisteredTokens()[0],
    notificationIds: ['1', '2'],
  });
});

it('displays each message once when two fetches overlap', async () => {
  await Promise.all([
    receivePushMessages(gateway),
    receivePushMessages(gateway),
  ]);

  expect(gateway.displayedNotifications).toEqual(OUTBOX);
});

it('does not display a message again after a lost acknowledgement and a restart', async () => {
  api.setFault({route: ACKNOWLEDGE_ROUTE, isUnreachable: true});
  await receivePushMessages(gateway);
  api.setFault(null);
  const restartedGateway = createFakePushGateway();

  await receivePushMessages(restartedGateway);

  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(2);
  expect(restartedGateway.displayedNotifications).toEqual([]);
});

it('notifies listeners even when the acknowledgement is lost', async () => {
  const listener = jest.fn();
  gateway.onMessage(listener);
  api.setFault({route: ACKNOWLEDGE_ROUTE, isUnreachable: true});

  await receivePushMessages(gateway);

  expect(listener.mock.calls).toEqual([[OUTBOX]]);
});

it('registers the same token once per launch', async () => {
  await gateway.registerToken();
  await gateway.registerToken();

  await createFakePushGateway().registerToken();

  const [firstToken] = getRegisteredTokens();
  expect(getRegisteredTokens()).toEqual([firstToken, firstToken]);
});

it('stops fetching once the token is unregistered', async () => {
  await gateway.registerToken();
  await gateway.unregisterToken();

  await gateway.fetchMessages();

  expect(api.getRequests('GET /notifications/pending')).toEqual([]);
});

it('gives the next account a new token', async () => {
  await gateway.registerToken();
  await gateway.unregisterToken();

  await gateway.registerToken();

  expect(new Set(getRegisteredTokens()).size).toBe(2);
});
