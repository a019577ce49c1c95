import { Linking } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import type { Contact } from '@/services/api/generated';

/** Opens the dialer. A device without one, such as a tablet, shows the number instead. */
export function callContact({ phone, phoneUri }: Contact): void {
  if (!phoneUri) return;
  Linking.openURL(phoneUri).catch(() =>
    showToast(`No call was made. The number is ${phone}.`, 'danger'),
  );
}
