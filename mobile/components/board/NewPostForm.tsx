import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useCreatePost, useUpdatePost } from '@/hooks/usePosts';
import type { Audience, Community, Post } from '@/services/api/generated';

import { AudienceControl } from './AudienceControl';
import { PostForm, type PostFormValues } from './PostForm';

type NewPostFormProps = { community: Community | null; initialAudience: Audience };

export function NewPostForm({ community, initialAudience }: NewPostFormProps) {
  const group = useCurrentGroup();
  const createPost = useCreatePost();
  const updatePost = useUpdatePost();
  const [chosenAudience, setChosenAudience] = useState(initialAudience);
  const audience = community ? chosenAudience : 'family';
  // Every attempt sends the same ID, so a retry after a lost response cannot post twice.
  const [postId] = useState(() => randomUUID());

  async function savePost(values: PostFormValues) {
    const isRetry = createPost.status !== 'idle';
    const post = await createPost.mutateAsync({
      path: { groupId: group.id },
      body: { ...values, id: postId, audience },
    });
    // An earlier attempt's post lacks the edits made since.
    if (isRetry && !matchesPost(values, post)) {
      await updatePost.mutateAsync({ path: { postId }, body: values });
    }
    router.dismissTo({
      pathname: '/board',
      params: { audience: post.audience, newPostId: postId },
    });
  }

  return (
    <PostForm
      title="New post"
      submitLabel="Post"
      defaultValues={{ body: '', photoKeys: [] }}
      onSubmit={savePost}
    >
      {community && (
        <Field
          label="Who can see it"
          hint={audience === 'family' ? `Only ${group.name}` : `Every family in ${community.name}`}
        >
          <AudienceControl value={audience} onChange={setChosenAudience} />
        </Field>
      )}
    </PostForm>
  );
}

function matchesPost({ body, photoKeys }: PostFormValues, post: Post): boolean {
  return body.trim() === post.body && photoKeys.join() === post.photoKeys.join();
}
