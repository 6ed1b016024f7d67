import { act, screen, waitFor } from '@testing-library/react-native';

import { selectPendingPath } from '../../../src/redux/linkSlice';
import SupportThreadScreen from '../../../src/screens/support/SupportThreadScreen';
import {
  buildId,
  buildMessage,
  buildPage,
  buildThread,
  buildUser,
} from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, fillField, pressButton } from '../../helpers/interactions';

const SEND_ROUTE = 'POST /support/threads/{id}/messages';
const order = { id: buildId(1), number: 1042, storeName: 'Fog & Flour' };
const agentOptions = {
  mode: 'support',
  user: buildUser({ id: buildId(2), roles: ['buyer', 'support'] }),
};

const serveThread = thread => {
  fakeApi.on('GET /support/threads/{id}', thread);
  fakeApi.on(
    'GET /support/threads/{id}/messages',
    buildPage([thread.lastMessage]),
  );
};

const renderThread = (overrides, options) => {
  const thread = buildThread(overrides);
  serveThread(thread);
  return renderScreen(SupportThreadScreen, {
    params: { threadId: thread.id },
    ...options,
  });
};

const sendMessage = async body => {
  await fillField('Message', body);
  await pressButton('Send');
};

const getComposer = () => screen.getByLabelText('Message');

test('the first message creates a thread for the order', async () => {
  fakeApi.on('GET /support/threads', buildPage([]));
  fakeApi.on('POST /support/threads', buildThread({ order }), 201);
  await renderScreen(SupportThreadScreen, { params: { orderId: order.id } });

  await sendMessage(' Hello ');

  expect(fakeApi.getRequests('POST /support/threads')).toMatchObject([
    { body: { body: 'Hello', orderId: order.id } },
  ]);
});

test('an order opens its existing thread', async () => {
  const thread = buildThread({ order });
  fakeApi.on('GET /support/threads', buildPage([thread]));
  serveThread(thread);

  await renderScreen(SupportThreadScreen, { params: { orderId: order.id } });

  await expectText(thread.lastMessage.body);
});

test('a system message is shown as text, not as its code', async () => {
  await renderThread({
    lastMessage: buildMessage({
      authorId: null,
      authorRole: 'system',
      body: 'refundFailed',
    }),
  });

  await expectText(/A refund for this order didn’t go through/);
});

test.each([
  ['bought', false, `orders/${order.id}`],
  ['sold', true, `store-orders/${order.id}`],
])(
  'an operator opens an order that they %s',
  async (_action, isStoreOrder, expectedPath) => {
    const { store } = await renderThread(
      { order, isStoreOrder },
      { mode: 'operator' },
    );

    await pressButton(/Order 1042/);

    expect(selectPendingPath(store.getState())).toBe(expectedPath);
  },
);

describe('composer', () => {
  test('a failed send keeps the draft', async () => {
    fakeApi.disconnect(SEND_ROUTE);
    await renderThread();

    await sendMessage('Hello');

    await expectText(/can’t reach Lastloaf/);
    expect(getComposer()).toHaveDisplayValue('Hello');
  });

  test('text typed during a send remains', async () => {
    let respond;
    fakeApi.on(SEND_ROUTE, new Promise(resolve => (respond = resolve)), 201);
    await renderThread();
    await sendMessage('Hello');
    await fillField('Message', 'Hello again');

    await act(async () => respond(buildMessage()));

    await waitFor(() => expect(getComposer()).toHaveDisplayValue('again'));
  });

  test.each([
    ['whitespace', ' \n', true],
    ['4,000 emoji', '🍞'.repeat(4000), false],
    ['4,001 characters', 'a'.repeat(4001), true],
  ])('a draft of %s sets the state of Send', async (_name, draft, disabled) => {
    await renderThread();

    await fillField('Message', draft);

    expect(
      screen.getByRole('button', { name: 'Send', disabled }),
    ).toBeOnTheScreen();
  });

  test('leaving with a draft asks first', async () => {
    const { navigationRef } = await renderThread();
    await fillField('Message', 'Hello');

    await act(async () => navigationRef.goBack());

    await expectText('Discard your changes?');
  });
});

describe('agent view', () => {
  test('an agent closes the thread', async () => {
    const closedThread = buildThread({ status: 'closed' });
    await renderThread({}, agentOptions);
    await screen.findByText('Maya');
    fakeApi.on('POST /support/threads/{id}/close', () => {
      serveThread(closedThread);
      return closedThread;
    });

    await pressButton('Close conversation');

    await expectText(/This conversation is closed/);
  });

  test('the order card opens SupportOrder', async () => {
    const { navigationRef } = await renderThread({ order }, agentOptions);

    await pressButton(/Order 1042/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SupportOrder',
      params: { orderId: order.id },
    });
  });

  test('an operator is told apart from a buyer', async () => {
    await renderThread({ order, isStoreOrder: true }, agentOptions);

    await expectText('Maya (store)');
  });

  test('a thread without a user is titled "Deleted account"', async () => {
    await renderThread({ user: null }, agentOptions);

    await expectText('Deleted account');
  });

  test('a thread without a user takes no reply', async () => {
    await renderThread({ user: null }, agentOptions);

    await expectText(/nobody would read a reply/);
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
