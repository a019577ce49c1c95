import { Linking } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export const openSettingsAction: ButtonAction | undefined = {
  label: 'Settings',
  onPress: () => Linking.openSettings(),
};
