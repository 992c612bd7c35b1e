import { act, screen } from 'expo-router/testing-library';

import { createEmitter } from '../../src/utils/createEmitter';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { advanceTime } from './support/interactions';
import {
  createConstantWatcher,
  createFixedClock,
  createNotificationApi,
  renderApp,
} from './support/renderApp';

const USER = { uid: 'customer', email: 'customer@marmar.test', emailVerified: true };

const buildRequest = (index, validUntil, offerResponses = []) => ({
  id: `request-${index}`,
  number: `Q-00000${index}`,
  status: 'offer_sent',
  offer: { version: 1, total: index * 1000, validUntil },
  offerResponses,
});

async function startApp(storage, notificationId) {
  const pages = createEmitter();
  const watchRequestPage = jest.fn((filter, range, onData) => pages.subscribe(onData));
  const latestNotification = notificationId && { id: notificationId };
  renderApp('/', {
    storage,
    authApi: { watchUser: createConstantWatcher(USER), fetchRoleClaim: async () => 'customer' },
    profileApi: {
      watchProfile: createConstantWatcher({ id: USER.uid, name: 'عميل', latestNotification }),
    },
    notificationApi: createNotificationApi(),
    requestApi: { watchRequestPage },
    serverClock: createFixedClock(Date.parse('2027-01-08T10:00Z')),
  });
  await screen.findByText('الأقسام');
  await advanceTime();
  return { watchRequestPage, emitRequests: (requests) => act(async () => pages.emit(requests)) };
}

test('Home shows the valid, unanswered offer until it is answered', async () => {
  const responses = [{ offerVersion: 1, decision: 'accepted' }];
  const { emitRequests } = await startApp(createMemoryStorage(), 'first');
  await emitRequests([
    buildRequest(3, '2027-01-20', responses),
    buildRequest(2, '2027-01-07'),
    buildRequest(1, '2027-01-08'),
  ]);
  expect(screen.getByRole('link', { name: /ينتظر ردّك/ })).toHaveTextContent(/1,000.*Q-000001/);
  expect(screen.queryByText(/عروض أخرى/)).toBeNull();

  await emitRequests([buildRequest(1, '2027-01-08', responses)]);
  expect(screen.queryByText(/ينتظر ردّك/)).toBeNull();
});

test('a start queries the offers only after a notification that it has not checked', async () => {
  const storage = createMemoryStorage();
  const queryCounts = [];
  for (const notificationId of [undefined, 'first', 'first', 'second']) {
    const { watchRequestPage, emitRequests } = await startApp(storage, notificationId);
    await emitRequests([]);
    queryCounts.push(watchRequestPage.mock.calls.length);
    screen.unmount();
  }
  expect(queryCounts).toEqual([0, 1, 0, 1]);
});
