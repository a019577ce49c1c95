import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AudienceControl, parseAudience } from '@/components/board/AudienceControl';
import { CommunityFeed } from '@/components/board/CommunityFeed';
import { PostFeed } from '@/components/board/PostFeed';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

export default function BoardScreen() {
  const params = useLocalSearchParams<{ audience?: string; newPostId?: string }>();
  const audience = parseAudience(params.audience);
  return (
    <Screen scrollable={false}>
      <View style={styles.toolbar}>
        <Text role="heading" variant="title" style={styles.title}>
          Board
        </Text>
        <View style={styles.controls}>
          <AudienceControl
            value={audience}
            onChange={(value) => router.setParams({ audience: value })}
          />
          <IconButton
            variant="filled"
            icon="add"
            label="New post"
            onPress={() => router.push(`/posts/new?audience=${audience}`)}
          />
        </View>
      </View>
      {/* The key returns the feed to its top, where the user's new post is. */}
      {audience === 'family' ? (
        <PostFeed key={params.newPostId} audience="family" />
      ) : (
        <CommunityFeed key={params.newPostId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: spacing.lg,
    paddingRight: 14,
  },
  // The title takes the spare width, until the controls wrap onto a row of their own.
  title: { flexGrow: 1000 },
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
