import type { ContentType } from '@/services/api/generated';

/** Identifies a post, a photo or a comment, in the shape of the API's path parameters. */
export type ContentTarget = { targetType: ContentType; targetId: string };
