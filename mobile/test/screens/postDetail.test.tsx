import { screen, waitFor } from '@testing-library/react-native';

import { buildComment, buildPost, OWN_AUTHOR } from '@/test/builders/content';
import { fillField, pressButton } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { goOffline } from '@/test/network';
import { emitRealtimeEvent } from '@/test/realtime';
import { renderApp } from '@/test/renderApp';

const path = { targetType: 'post', targetId: 'post-1' };

beforeEach(() => {
  mockApi('getPost', buildPost());
  mockApi('listComments', { items: [buildComment()] });
});

test('a sent comment clears the field', async () => {
  const createComment = mockApi('createComment', buildComment());
  await renderApp('/posts/post-1');
  await fillField('Write a comment', 'Thanks');

  await pressButton('Send');

  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
  expect(createComment).toHaveBeenCalledWith({
    path,
    body: { id: expect.any(String), body: 'Thanks' },
  });
});

test('a reply names the comment that it answers', async () => {
  const createComment = mockApi('createComment', buildComment());
  await renderApp('/posts/post-1');
  await pressButton('Reply to Per Lindqvist');
  await fillField('Write a reply', 'Bring the ladder');

  await pressButton('Send');

  await screen.findByLabelText('Write a comment');
  expect(createComment.mock.calls[0][0].body.parentId).toBe('comment-1');
});

test('the comment being answered is quoted above the field', async () => {
  await renderApp('/posts/post-1');

  await pressButton('Reply to Per Lindqvist');

  expect(screen.getByText('“Count me in”')).toBeOnTheScreen();
});

test('cancelling a refused reply clears its error', async () => {
  const message = 'The comment you’re replying to has been removed.';
  mockApiError('createComment', 422, { code: 'invalid_field', field: 'parentId', message });
  await renderApp('/posts/post-1');
  await pressButton('Reply to Per Lindqvist');
  await fillField('Write a reply', 'Bring the ladder');
  await pressButton('Send');
  await screen.findByText(message);

  await pressButton('Cancel reply');

  expect(screen.queryByText(message)).not.toBeOnTheScreen();
});

test('a comment from another group on a family post names that group', async () => {
  const author = { id: 'user-9', displayName: 'Ben Okafor', groupName: 'Okafor family' };
  mockApi('listComments', { items: [buildComment({ author })] });
  await renderApp('/posts/post-1');

  expect(await screen.findByText(/Okafor family/)).toBeOnTheScreen();
});

test('a comment sent offline keeps its text', async () => {
  await renderApp('/posts/post-1');
  await screen.findByText('Count me in');
  await fillField('Write a comment', 'Thanks');
  await goOffline();

  await pressButton('Send');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Thanks');
});

test('a deleted comment with replies leaves a placeholder', async () => {
  mockApi('listComments', { items: [buildComment({ parentId: 'deleted-comment' })] });
  await renderApp('/posts/post-1');

  expect(await screen.findByText('This comment was deleted or is hidden.')).toBeOnTheScreen();
  expect(screen.getByText('Count me in')).toBeOnTheScreen();
});

test('comment.created adds the comment to the open post', async () => {
  mockApi('listComments', { items: [] });
  await renderApp('/posts/post-1');
  await screen.findByText('No comments yet');
  mockApi('listComments', { items: [buildComment()] });

  await emitRealtimeEvent('comment.created');

  expect(await screen.findByText('Count me in')).toBeOnTheScreen();
});

test('the author edits a comment', async () => {
  mockApi('listComments', { items: [buildComment({ author: OWN_AUTHOR })] });
  const updateComment = mockApi('updateComment', undefined);
  await renderApp('/posts/post-1');
  await pressButton('Options for Maja Berg’s comment');
  await pressButton('Edit comment');

  await fillField('Your comment', 'Count us in');
  await pressButton('Save');

  await waitFor(() =>
    expect(updateComment).toHaveBeenCalledWith({
      path: { commentId: 'comment-1' },
      body: { body: 'Count us in' },
    }),
  );
});

test('the author deletes a comment after confirming', async () => {
  mockApi('listComments', { items: [buildComment({ author: OWN_AUTHOR })] });
  const deleteComment = mockApi('deleteComment', undefined);
  await renderApp('/posts/post-1');
  await pressButton('Options for Maja Berg’s comment');
  await pressButton('Delete comment');

  await pressButton('Delete');

  await screen.findByText('The comment is deleted');
  expect(deleteComment).toHaveBeenCalledWith({ path: { commentId: 'comment-1' } });
});

test('deleting the post returns to the board', async () => {
  mockApi('getPost', buildPost({ author: OWN_AUTHOR }));
  const deletePost = mockApi('deletePost', undefined);
  const app = await renderApp('/posts/post-1');
  await pressButton('Options for Maja Berg’s post');
  await pressButton('Delete post');

  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/board'));
  expect(deletePost).toHaveBeenCalledWith({ path: { postId: 'post-1' } });
});

test('a post that is removed while it is open disappears', async () => {
  await renderApp('/posts/post-1');
  await screen.findByText('The dock is in');
  mockApiError('getPost', 404, { code: 'not_found', message: 'We couldn’t find that.' });

  await emitRealtimeEvent('post.updated');

  expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
});
