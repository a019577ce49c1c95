import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import * as api from '@/services/api/generated';
import { createFamilyPost } from '@/test/server/board';
import { addMember, createAccount, createGroupWithProperty } from '@/test/server/builders';

import { expect, test } from './support/fixtures';
import {
  fillField,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
} from './support/interactions';

/** Taller than the viewport. */
const LONG_TEXT = 'Nails\n'.repeat(60);

/** Posts from the open Board tab, to the audience that it shows. */
async function writePost(page: Page, body: string): Promise<void> {
  await pressButton(page, 'New post');
  await fillField(page, 'Message', body);
  await pressButton(page, 'Post');
  await expect(getButton(page, 'New post')).toBeVisible();
  await expect(getVisibleText(page, body)).toBeVisible();
}

test('a member does not see the posts of someone they blocked', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  const author = await addMember(fixture, 'Per Lindqvist');
  await createFamilyPost(fixture, author, 'Who left the dishes?');
  const blockerPage = await openApp('/board', {
    session: await addMember(fixture, 'Elin Lindqvist'),
  });
  await pressButton(blockerPage, 'Options for Per Lindqvist’s post');
  await pressButton(blockerPage, 'Block Per Lindqvist');
  await pressButton(blockerPage, 'Block');
  await expect(getVisibleText(blockerPage, 'No posts yet')).toBeVisible();

  await writePost(await openApp('/board', { session: author }), 'And the towels?');

  // A later post shows that the feed has been refreshed since.
  await createFamilyPost(fixture, fixture.admin, 'The dock is in');
  await expect(getVisibleText(blockerPage, 'The dock is in')).toBeVisible();
  await expect(blockerPage.getByText('And the towels?')).toHaveCount(0);
});

test('a reported post leaves the reporter’s board, and everyone’s once it is removed', async ({
  openApp,
}) => {
  const fixture = await createGroupWithProperty();
  const author = await addMember(fixture, 'Per Lindqvist');
  await createFamilyPost(fixture, author, 'Who left the dishes?');
  const reporterPage = await openApp('/board', {
    session: await addMember(fixture, 'Elin Lindqvist'),
  });
  await pressButton(reporterPage, 'Options for Per Lindqvist’s post');
  await pressButton(reporterPage, 'Report post');
  await fillField(reporterPage, 'What’s wrong?', 'It is aimed at me');
  await pressButton(reporterPage, 'Send report');
  await expect(getVisibleText(reporterPage, 'No posts yet')).toBeVisible();
  const authorPage = await openApp('/board', { session: author });
  await expect(getVisibleText(authorPage, 'Who left the dishes?')).toBeVisible();

  const adminPage = await openApp('/more', { session: fixture.admin });
  await pressButton(adminPage, /1 open/);
  await expect(getVisibleText(adminPage, 'It is aimed at me')).toBeVisible();
  await pressButton(adminPage, 'Remove');
  await pressButton(adminPage, 'Remove for everyone');

  await expect(getVisibleText(adminPage, 'No open reports')).toBeVisible();
  await expect(getVisibleText(authorPage, 'No posts yet')).toBeVisible();
});

test('a family that accepts a community link reads and answers community posts', async ({
  openApp,
}) => {
  const { admin } = await createGroupWithProperty();
  const linkedAdmin = await createAccount('Ada Okafor');
  await api.createGroup({ auth: linkedAdmin.token, body: { name: 'Okafor family' } });
  const page = await openApp('/board', { session: admin });
  await pressTab(page, 'Community');
  await pressButton(page, 'Start a community');
  await fillField(page, 'Community name', 'Pine Lake');
  await pressButton(page, 'Start');
  await pressButton(page, 'Create a link');
  const link = await page.getByText(/\/community\/\w+/).innerText();
  const linkedPage = await openApp(link, { session: linkedAdmin });
  await pressButton(linkedPage, 'Join as Okafor family');
  await expect(getVisibleText(linkedPage, 'With Lindqvist family')).toBeVisible();

  await pressButton(page, 'Back');
  await writePost(page, 'Regatta on Saturday');
  await pressButton(linkedPage, 'Comment');
  await fillField(linkedPage, 'Write a comment', 'We’ll be there');
  await pressButton(linkedPage, 'Send');

  await pressButton(page, '1 comment');
  await expect(getVisibleText(page, 'We’ll be there')).toBeVisible();
});

test('a sent reply scrolls into view at the end of a long thread', async ({ openApp }) => {
  const fixture = await createGroupWithProperty();
  const post = await createFamilyPost(fixture, fixture.admin, 'What do we need?');
  const { token } = await addMember(fixture, 'Per Lindqvist');
  const options = { auth: token, path: { targetType: 'post', targetId: post.id } } as const;
  const parentId = randomUUID();
  await api.createComment({ ...options, body: { id: parentId, body: 'Here is my list' } });
  await api.createComment({ ...options, body: { id: randomUUID(), parentId, body: LONG_TEXT } });
  const page = await openApp(`/posts/${post.id}`, { session: fixture.admin });
  await getButton(page, 'Reply to Per Lindqvist').first().click();
  await fillField(page, 'Write a reply', 'And a ladder');

  await pressButton(page, 'Send');

  await expect(getButton(page, 'Reply to Maja Berg')).toBeInViewport();
});

test('the reaction picker opens on screen from a button at the bottom edge', async ({
  openApp,
}) => {
  const fixture = await createGroupWithProperty();
  const post = await createFamilyPost(fixture, fixture.admin, LONG_TEXT);
  const page = await openApp(`/posts/${post.id}`, { session: fixture.admin });
  await getButton(page, 'React to this post').evaluate((button) =>
    button.scrollIntoView({ block: 'end' }),
  );

  await pressButton(page, 'React to this post');

  await expect(page.getByRole('checkbox', { name: 'Heart' })).toBeInViewport({ ratio: 1 });
});
