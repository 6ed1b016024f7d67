import { fireEvent, screen } from '@testing-library/react-native';

import InboxScreen from '../../../src/screens/support/InboxScreen';
import SupportThreadsScreen from '../../../src/screens/support/SupportThreadsScreen';
import { buildPage, buildThread } from '../../fakes/fixtures';
import { fakeApi, renderScreen } from '../../helpers';
import { expectText, pressButton } from '../../helpers/interactions';

describe.each([
  [
    'SupportThreadsScreen',
    SupportThreadsScreen,
    'GET /support/threads',
    'Need a hand?',
  ],
  ['InboxScreen', InboxScreen, 'GET /support/inbox', 'All caught up'],
])('%s', (_name, ListScreen, route, expectedEmptyTitle) => {
  test('a card opens its thread', async () => {
    const thread = buildThread();
    fakeApi.on(route, buildPage([thread]));
    const { navigationRef } = await renderScreen(ListScreen);

    await pressButton(thread.lastMessage.body);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SupportThread',
      params: { threadId: thread.id },
    });
  });

  test('no threads shows the empty state', async () => {
    fakeApi.on(route, buildPage([]));

    await renderScreen(ListScreen);

    await expectText(expectedEmptyTitle);
  });
});

test('an inbox tab lists the threads of its status', async () => {
  const thread = buildThread({ status: 'closed' });
  fakeApi.on('GET /support/inbox', ({ params }) =>
    buildPage(params.status === 'closed' ? [thread] : []),
  );
  await renderScreen(InboxScreen, { mode: 'support' });

  fireEvent.press(screen.getByRole('button', { name: 'Closed' }));

  await expectText(thread.lastMessage.body);
});
