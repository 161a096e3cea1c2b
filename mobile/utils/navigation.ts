import { router } from 'expo-router';

/** A screen opened by a link at launch may have no screen beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every page above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}
