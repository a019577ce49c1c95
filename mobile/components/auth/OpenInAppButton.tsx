import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { buildAppLink } from '@/utils/appLink';

/** In a browser, offers to open `path` in the installed app instead. */
export function OpenInAppButton({ path }: { path: string }) {
  if (Platform.OS !== 'web') return null;

  return (
    <Button
      variant="secondary"
      icon="phone-portrait-outline"
      label="Open in the phone app"
      onPress={() => Linking.openURL(buildAppLink(path))}
    />
  );
}
