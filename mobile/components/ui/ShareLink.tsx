import { Platform, Share, StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

const hasShareSheet = Platform.OS !== 'web';

type ShareLinkProps = {
  url: string;
  /** The text that precedes `url` in the shared message. */
  message: string;
};

/** Shows a link, with buttons that copy it and open the phone's share sheet. */
export function ShareLink({ url, message }: ShareLinkProps) {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.box, { backgroundColor: colors.background }]}>
        <Text selectable variant="label" tone="muted">
          {url}
        </Text>
      </View>
      {hasShareSheet && (
        <Button
          icon="share-outline"
          label="Share link"
          onPress={() => Share.share({ message: `${message} ${url}` })}
        />
      )}
      <CopyButton variant={hasShareSheet ? 'secondary' : 'primary'} label="Copy link" text={url} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radius.control },
});
