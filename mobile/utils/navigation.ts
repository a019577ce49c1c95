import { router, type Href } from 'expo-router';

/** Returns to the previous screen, or opens `fallbackHref` when a deep link left no history. */
export function navigateBack(fallbackHref: Href = '/') {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}
