import { screen } from '@testing-library/react-native';

import { buildPost, buildReport, OWN_AUTHOR } from '@/test/builders/content';
import { buildGroup } from '@/test/builders/group';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function openPostMenu() {
  mockApi('listPosts', { items: [buildPost()] });
  await renderApp('/board');
  await pressButton('Options for Per Lindqvist’s post');
}

test('another person’s post can be neither edited nor deleted', async () => {
  await openPostMenu();

  await screen.findByRole('button', { name: 'Report post' });

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

test('a reported post leaves the feed', async () => {
  const createReport = mockApi('createReport', undefined);
  await openPostMenu();
  await pressButton('Report post');
  await pressControl('radio', 'Spam');
  mockApi('listPosts', { items: [] });

  await pressButton('Send report');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(createReport).toHaveBeenCalledWith({
    path: { targetType: 'post', targetId: 'post-1' },
    body: { reason: 'Spam' },
  });
});

test('no common reason is offered in place of a typed one', async () => {
  await openPostMenu();
  await pressButton('Report post');

  await fillField('What’s wrong?', 'It is aimed at me');

  expect(screen.queryByRole('radio', { name: 'Spam' })).not.toBeOnTheScreen();
});

test('a blocked author’s posts leave the feed', async () => {
  const blockUser = mockApi('blockUser', undefined);
  await openPostMenu();
  await pressButton('Block Per Lindqvist');
  mockApi('listPosts', { items: [] });

  await pressButton('Block');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(blockUser).toHaveBeenCalledWith({ path: { userId: 'user-2' } });
});

test('an unblocked person leaves the list', async () => {
  mockApi('listBlockedUsers', { items: [{ id: 'user-2', displayName: 'Per Lindqvist' }] });
  const unblockUser = mockApi('unblockUser', undefined);
  await renderApp('/blocked-people');
  await screen.findByText('Per Lindqvist');
  mockApi('listBlockedUsers', { items: [] });

  await pressButton('Unblock Per Lindqvist');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  expect(unblockUser).toHaveBeenCalledWith({ path: { userId: 'user-2' } });
});

test('More shows an admin the number of open reports', async () => {
  mockApi('listReports', { items: [buildReport(), buildReport({ id: 'report-2' })] });
  await renderApp('/more');

  expect(await screen.findByText('2 open')).toBeOnTheScreen();
});

test('More hides Reports from a member who is not an admin', async () => {
  mockApi('listGroups', { items: [buildGroup({ roles: [] })] });
  await renderApp('/more');

  await screen.findByText('Blocked people');

  expect(screen.queryByText('Reports')).not.toBeOnTheScreen();
});

test.each([
  ['Elin Lindqvist', /Reported by Elin Lindqvist/],
  [undefined, /Reported by someone outside your family/],
])(
  'a report with the reporter %s shows the content and the reason',
  async (reporterName, expected) => {
    mockApi('listReports', { items: [buildReport({ reporterName })] });
    await renderApp('/reports');

    expect(await screen.findByText('Who left the dishes?')).toBeOnTheScreen();
    expect(screen.getByText('Unkind')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a report on the admin’s own post says nothing about the reporter', async () => {
  mockApi('listReports', { items: [buildReport({ author: OWN_AUTHOR, reporterName: undefined })] });
  await renderApp('/reports');

  expect(await screen.findByText(/you aren’t told who reported it/)).toBeOnTheScreen();
});

test.each([
  ['kept', ['Keep']],
  ['removed', ['Remove', 'Remove for everyone']],
])('an admin resolves a report as %s', async (status, buttonNames) => {
  mockApi('listReports', { items: [buildReport()] });
  const resolveReport = mockApi('resolveReport', undefined);
  await renderApp('/reports');

  for (const name of buttonNames) await pressButton(name);

  await screen.findByText(`Post ${status}`);
  expect(resolveReport).toHaveBeenCalledWith({ path: { reportId: 'report-1' }, body: { status } });
});
