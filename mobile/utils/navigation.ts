import { router } from 'expo-router';

/** A screen opened by a link at launch may have no screen beneath it. */
export function navigateBackOrTo(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

export function navigateBack(): void {
  navigateBackOrTo('/');
}

/** Closes every page above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}
