import type { Author, Comment, Community, Post, Report } from '@/services/api/generated';

/** The signed-in user as an author. */
export const OWN_AUTHOR: Author = {
  id: 'user-1',
  displayName: 'Maja Berg',
  groupName: 'Lindqvist family',
};

const OTHER_AUTHOR: Author = { ...OWN_AUTHOR, id: 'user-2', displayName: 'Per Lindqvist' };

/** Two hours before `TEST_NOW`. */
const CREATED_AT = '2027-07-02T10:00:00Z';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    audience: 'family',
    author: OTHER_AUTHOR,
    body: 'The dock is in',
    photoKeys: [],
    reactions: [],
    commentCount: 0,
    edited: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-1',
    author: OTHER_AUTHOR,
    body: 'Count me in',
    reactions: [],
    edited: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    targetType: 'post',
    author: OTHER_AUTHOR,
    body: 'Who left the dishes?',
    photoKeys: [],
    reason: 'Unkind',
    reporterName: 'Elin Lindqvist',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return { id: 'community-1', name: 'Pine Lake', otherGroupNames: ['Okafor family'], ...overrides };
}
