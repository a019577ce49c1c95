import { router, type Href } from 'expo-router';

import { selectGroup } from '@/stores/session';

/** Returns to the previous screen, or opens `fallbackHref` when a deep link left no history. */
export function navigateBack(fallbackHref: Href = '/') {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}

/** Selects `groupId` and returns to its Home tab. */
export function openGroup(groupId: string) {
  selectGroup(groupId);
  router.dismissTo('/');
}
