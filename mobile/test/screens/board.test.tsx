import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCommunity, buildPost } from '@/test/builders/content';
import { pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const thumbsUpPath = { targetType: 'post', targetId: 'post-1', emoji: '👍' };

beforeEach(() => {
  mockApi('getCommunity', {});
  mockApi('listPosts', { items: [buildPost()] });
});

test('a post shows its author, age, photos and comment count', async () => {
  mockApi('listPosts', {
    items: [buildPost({ photoKeys: ['key-1', 'key-2', 'key-3'], commentCount: 3 })],
  });
  await renderApp('/board');

  expect(await screen.findByText('Per Lindqvist')).toBeOnTheScreen();
  expect(screen.getByText('2 hours ago')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Open photo/ })).toHaveLength(3);
  expect(screen.getByRole('button', { name: '3 comments' })).toBeOnTheScreen();
});

test('an empty feed leads to the composer', async () => {
  mockApi('listPosts', { items: [] });
  const app = await renderApp('/board');
  await screen.findByText('No posts yet');

  await pressButton('Write a post');

  expect(app.getPathname()).toBe('/posts/new');
});

test('the Community segment lists community posts with their family', async () => {
  const author = { id: 'user-9', displayName: 'Ada Okafor', groupName: 'Okafor family' };
  mockApi('getCommunity', { community: buildCommunity() });
  mockApi('listPosts', ({ query }) => ({
    items: query?.audience === 'community' ? [buildPost({ audience: 'community', author })] : [],
  }));
  await renderApp('/board');

  await pressControl('tab', 'Community');

  expect(await screen.findByText('Okafor family · 2 hours ago')).toBeOnTheScreen();
});

test('reaching the end of the feed loads the next page', async () => {
  mockApi('listPosts', ({ query }) =>
    query?.cursor === '7'
      ? { items: [buildPost({ id: 'post-0', body: 'The ice is out' })] }
      : { items: [buildPost()], nextCursor: '7' },
  );
  await renderApp('/board');

  fireEvent(await screen.findByText('The dock is in'), 'endReached');

  expect(await screen.findByText('The ice is out')).toBeOnTheScreen();
});

test('post.created adds the post to the open feed', async () => {
  await renderApp('/board');
  await screen.findByText('The dock is in');
  mockApi('listPosts', { items: [buildPost({ id: 'post-2', body: 'The loons are back' })] });

  await emitRealtimeEvent('post.created');

  expect(await screen.findByText('The loons are back')).toBeOnTheScreen();
});

test('a link in a post opens outside the app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockApi('listPosts', { items: [buildPost({ body: 'Ferry times: https://example.com/ferry.' })] });
  await renderApp('/board');

  await userEvent.press(await screen.findByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/ferry');
});

test('a reaction shows before the server answers', async () => {
  const addReaction = mockApi('addReaction', () => new Promise<void>(() => {}));
  await renderApp('/board');
  await pressButton('React to this post');

  await pressControl('checkbox', 'Thumbs up');

  expect(await screen.findByRole('checkbox', { name: 'Thumbs up, 1' })).toBeChecked();
  expect(addReaction).toHaveBeenCalledWith({ path: thumbsUpPath });
});

test('pressing one’s own reaction removes it', async () => {
  mockApi('listPosts', {
    items: [buildPost({ reactions: [{ emoji: '👍', count: 2, hasReacted: true }] })],
  });
  const removeReaction = mockApi('removeReaction', undefined);
  await renderApp('/board');

  await pressControl('checkbox', 'Thumbs up, 2');

  await waitFor(() => expect(removeReaction).toHaveBeenCalledWith({ path: thumbsUpPath }));
});

test('a reaction made offline is undone with the reason', async () => {
  mockApi('listPosts', {
    items: [buildPost({ reactions: [{ emoji: '👍', count: 2, hasReacted: false }] })],
  });
  await renderApp('/board');
  await screen.findByText('The dock is in');
  await goOffline();

  await pressControl('checkbox', 'Thumbs up, 2');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Thumbs up, 2' })).not.toBeChecked();
});

test('Home lists the three newest posts of both audiences', async () => {
  const hoursByAudience = { family: [9, 7, 6], community: [8] };
  mockApi('listPosts', ({ query }) => ({
    items: hoursByAudience[query?.audience ?? 'family'].map((hour) =>
      buildPost({
        id: `post-${hour}`,
        body: `Written at ${hour}`,
        createdAt: `2027-07-02T0${hour}:00:00Z`,
      }),
    ),
  }));
  await renderApp('/');
  await screen.findByText('Written at 8');

  const actual = screen.getAllByText(/Written at/).map(({ props }) => props.children);

  expect(actual).toEqual(['Written at 9', 'Written at 8', 'Written at 7']);
});
