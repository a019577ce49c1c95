import { Linking, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { splitLinks } from '@/utils/textLinks';

type LinkedTextProps = { text: string; numberOfLines?: number; selectable?: boolean };

/** What a user wrote, with its web and email addresses as links. */
export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  if (!text) return null;
  return (
    <Text {...textProps}>
      {splitLinks(text).map(({ text: runText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone="primary"
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {runText}
          </Text>
        ) : (
          runText
        ),
      )}
    </Text>
  );
}

function openLink(url: string) {
  Linking.openURL(url).catch(() => showToast('No app can open this link', 'danger'));
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
