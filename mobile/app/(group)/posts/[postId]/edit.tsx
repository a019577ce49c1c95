import { Redirect, useLocalSearchParams } from 'expo-router';

import { PostForm, type PostFormValues } from '@/components/board/PostForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePost, useUpdatePost } from '@/hooks/usePosts';
import { navigateBack } from '@/utils/navigation';

export default function EditPostScreen() {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const user = useCurrentUser();
  const updatePost = useUpdatePost();

  async function savePost(body: PostFormValues) {
    await updatePost.mutateAsync({ path: { postId }, body });
    navigateBack(`/posts/${postId}`);
  }

  return (
    <QueryScreen title="Edit post" fallbackHref="/board" query={usePost(postId)}>
      {({ audience, author, body, photoKeys }) =>
        author.id !== user.id ? (
          <Redirect href={`/posts/${postId}`} />
        ) : (
          <PostForm
            title="Edit post"
            submitLabel="Save"
            defaultValues={{ body, photoKeys }}
            onSubmit={savePost}
          >
            <Text variant="label" tone="muted">
              Everyone in your {audience} can see this post.
            </Text>
          </PostForm>
        )
      }
    </QueryScreen>
  );
}
