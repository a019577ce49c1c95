import { screen, waitFor } from '@testing-library/react-native';

import { buildCommunity, buildPost, OWN_AUTHOR } from '@/test/builders/content';
import { mockUploads, setPickedPhotos } from '@/test/fakes/photoLibrary';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi, mockApiError } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

const serverError = { code: 'internal', message: 'Something went wrong on our side.' };

beforeEach(() => {
  mockApi('getCommunity', { community: buildCommunity() });
});

test('a community post is sent with its photos and shown on the community board', async () => {
  const createPost = mockApi('createPost', buildPost({ audience: 'community' }));
  mockUploads();
  setPickedPhotos({ fileName: 'dock.jpg' });
  await renderApp('/posts/new');
  await pressControl('tab', 'Community');
  await fillField('Message', 'Regatta on Saturday');
  await pressButton('Add photos');
  await screen.findByRole('img', { name: 'Photo 1' });

  await pressButton('Post');

  await screen.findByText('With Okafor family');
  expect(createPost).toHaveBeenCalledWith({
    path: { groupId: 'group-1' },
    body: {
      id: expect.any(String),
      audience: 'community',
      body: 'Regatta on Saturday',
      photoKeys: ['upload-1'],
    },
  });
});

test('a group without a community posts to the family', async () => {
  mockApi('getCommunity', {});
  const createPost = mockApi('createPost', buildPost());
  const app = await renderApp('/posts/new?audience=community');
  await fillField('Message', 'The dock is in');

  await pressButton('Post');

  await waitFor(() => expect(app.getPathname()).toBe('/board'));
  expect(createPost.mock.calls[0][0].body.audience).toBe('family');
});

test('a refused post keeps its text and shows the reason', async () => {
  mockApiError('createPost', 422, {
    code: 'invalid_field',
    field: 'body',
    message: 'Use at most 5000 characters.',
  });
  await renderApp('/posts/new');
  await fillField('Message', 'The dock is in');

  await pressButton('Post');

  expect(await screen.findByText('Use at most 5000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The dock is in');
});

test('adding a photo clears the error of an empty post', async () => {
  const message = 'Write something or add a photo.';
  mockApiError('createPost', 422, { code: 'invalid_field', field: 'body', message });
  mockUploads();
  setPickedPhotos({ fileName: 'dock.jpg' });
  await renderApp('/posts/new');
  await pressButton('Post');
  await screen.findByText(message);

  await pressButton('Add photos');

  await waitFor(() => expect(screen.queryByText(message)).not.toBeOnTheScreen());
});

test('closing a post whose only photo is still uploading asks first', async () => {
  mockApi('uploadMedia', () => new Promise(() => {}));
  setPickedPhotos({ fileName: 'dock.jpg' });
  await renderApp('/posts/new');
  await pressButton('Add photos');
  await screen.findByLabelText('Uploading dock.jpg');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a retry after a lost response edits the post that was stored', async () => {
  const firstAttempt = mockApiError('createPost', 500, serverError);
  const updatePost = mockApi('updatePost', undefined);
  const app = await renderApp('/posts/new');
  await fillField('Message', 'The dock is in');
  await pressButton('Post');
  await screen.findByText(serverError.message);
  const postId = firstAttempt.mock.calls[0][0].body.id;
  const secondAttempt = mockApi('createPost', buildPost({ id: postId }));

  await fillField('Message', 'The dock is in at last');
  await pressButton('Post');

  await waitFor(() => expect(app.getPathname()).toBe('/board'));
  expect(secondAttempt.mock.calls[0][0].body.id).toBe(postId);
  expect(updatePost).toHaveBeenCalledWith({
    path: { postId },
    body: { body: 'The dock is in at last', photoKeys: [] },
  });
});

test('the author edits a post from its menu', async () => {
  const post = buildPost({ author: OWN_AUTHOR, photoKeys: ['key-1'] });
  mockApi('listPosts', { items: [post] });
  mockApi('getPost', post);
  const updatePost = mockApi('updatePost', undefined);
  const app = await renderApp('/board');
  await pressButton('Options for Maja Berg’s post');
  await pressButton('Edit post');

  await fillField('Message', 'The dock is out');
  await pressButton('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/board'));
  expect(updatePost).toHaveBeenCalledWith({
    path: { postId: 'post-1' },
    body: { body: 'The dock is out', photoKeys: ['key-1'] },
  });
});

test('a link to edit another person’s post opens the post instead', async () => {
  mockApi('getPost', buildPost());
  mockApi('listComments', { items: [] });
  const app = await renderApp('/posts/post-1/edit');

  await screen.findByText('No comments yet');

  expect(app.getPathname()).toBe('/posts/post-1');
});
