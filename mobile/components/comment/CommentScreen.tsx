import type { Href } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useComments } from '@/hooks/useComments';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import type { Comment } from '@/services/api/generated';
import { loadNextPage } from '@/services/query/paging';
import { spacing } from '@/theme';
import { groupIntoThreads, type Thread } from '@/utils/commentThreads';
import type { ContentTarget } from '@/utils/contentTarget';

import { CommentComposer } from './CommentComposer';
import { EditCommentSheet } from './EditCommentSheet';
import { ThreadCard } from './ThreadCard';
import { useCommentDraft } from './useCommentDraft';

type CommentScreenProps = {
  title: string;
  fallbackHref: Href;
  target: ContentTarget;
  /** Set where people from several groups write. */
  showsGroupNames?: boolean;
  /** The post or photo, which scrolls away above its comments. */
  children: ReactNode;
};

/** A whole screen with the comment threads on a post or photo, and the field that adds to them. */
export function CommentScreen({
  title,
  fallbackHref,
  target,
  showsGroupNames = false,
  children,
}: CommentScreenProps) {
  const query = useComments(target);
  const threads = groupIntoThreads(query.data ?? []);
  const refreshControl = useRefreshControl(useRefetchActiveQueries());
  const editor = useEditorSheet<Comment>();
  const listRef = useRef<FlatList<Thread>>(null);
  const sentCommentIdRef = useRef<string>(null);
  const draft = useCommentDraft(target, (commentId) => {
    sentCommentIdRef.current = commentId;
  });

  function revealSentComment(_width: number, contentHeight: number) {
    const sentComment = query.data?.find(({ id }) => id === sentCommentIdRef.current);
    if (!sentComment) return;
    sentCommentIdRef.current = null;
    if (!sentComment.parentId) {
      listRef.current?.scrollToOffset({ offset: contentHeight });
      return;
    }
    const index = threads.findIndex(({ id }) => id === sentComment.parentId);
    // Deferred until after the layout event that gives the list the thread's new height.
    setTimeout(() => listRef.current?.scrollToIndex({ index, viewPosition: 1 }));
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={title} fallbackHref={fallbackHref} />}
      footer={<CommentComposer draft={draft} />}
    >
      <FlatList
        ref={listRef}
        data={threads}
        renderItem={({ item }) => (
          <ThreadCard
            thread={item}
            showsGroupName={showsGroupNames}
            onReply={draft.startReply}
            onEdit={editor.open}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="chatbubble"
                title="No comments yet"
                message="Write the first one below."
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<NextPageButton query={query} label="Show more comments" />}
        onEndReached={() => loadNextPage(query)}
        onContentSizeChange={revealSentComment}
        refreshControl={refreshControl}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {editor.item && (
        <EditCommentSheet
          key={editor.key}
          comment={editor.item}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </Screen>
  );
}

/** Lets the last comment scroll clear of the keyboard. */
function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.sm },
});
